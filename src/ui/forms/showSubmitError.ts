import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getErrorMessage } from '../../api/errorMessages';
import { ApiError, type ErrorCode } from '../../api/errors';
import type { FieldError } from '../../api/generated';

type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'getValues' | 'setError'>;

/** Problems that concern one field, although the server does not report them as field errors. */
const FIELDS_BY_CODE: Partial<Record<ErrorCode, string>> = {
  code_not_found: 'code',
  already_has_access: 'code',
  email_taken: 'email',
};

function getFieldErrors(error: unknown): FieldError[] {
  if (!(error instanceof ApiError)) return [];
  const field = FIELDS_BY_CODE[error.code];
  return field ? [{ field, message: getErrorMessage(error) }] : error.fieldErrors;
}

/** Shows the server's field errors at their fields, and any other failure as `errors.root`. */
export function showSubmitError<Values extends FieldValues>(form: Form<Values>, error: unknown) {
  const values = form.getValues();
  const fieldErrors = getFieldErrors(error).filter(({ field }) => field in values);
  for (const { field, message } of fieldErrors) form.setError(field as Path<Values>, { message });
  if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
}
