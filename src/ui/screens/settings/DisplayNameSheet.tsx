import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { displayNameSchema, saveDisplayName } from '../../../app/account/accountActions';
import { useSession } from '../../../app/hooks/useSession';
import { useFeedback } from '../../components/feedback';
import { RaisedButton } from '../../components/RaisedButton';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { FormError } from '../../forms/FormError';
import { useSubmit } from '../../forms/useSubmit';

export function DisplayNameSheet({
  displayName,
  onClose,
}: {
  displayName: string;
  onClose: () => void;
}) {
  const session = useSession();
  const { showToast } = useFeedback();
  const form = useForm({
    resolver: zodResolver(displayNameSchema),
    defaultValues: { displayName },
  });
  const { submit, isSubmitting, errorMessage } = useSubmit(form, async (values) => {
    await saveDisplayName(session, values);
    showToast('Name changed');
    onClose();
  });

  return (
    <Sheet title="Change name" hasUnsavedChanges={form.formState.isDirty} onClose={onClose}>
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <RaisedButton label="Save" busy={isSubmitting} onPress={submit} />
    </Sheet>
  );
}
