import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useBusyAction } from '../components/useBusyAction';
import { showSubmitError } from './showSubmitError';

/** Validates `form`, then calls `save` once at a time and shows its failure in the form. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
) {
  const { isBusy, invokeAction } = useBusyAction(
    form.handleSubmit((values) => save(values).catch((error) => showSubmitError(form, error))),
  );
  return {
    submit: invokeAction,
    isSubmitting: isBusy,
    errorMessage: form.formState.errors.root?.message,
  };
}
