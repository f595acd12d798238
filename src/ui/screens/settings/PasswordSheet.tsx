import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { passwordChangeSchema, savePassword } from '../../../app/account/accountActions';
import { useSession } from '../../../app/hooks/useSession';
import { useFeedback } from '../../components/feedback';
import { RaisedButton } from '../../components/RaisedButton';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { FormError } from '../../forms/FormError';
import { useSubmit } from '../../forms/useSubmit';

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const session = useSession();
  const { showToast } = useFeedback();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { submit, isSubmitting, errorMessage } = useSubmit(form, async (values) => {
    await savePassword(session, values);
    showToast('Password changed');
    onClose();
  });

  return (
    <Sheet
      title="Change password"
      subtitle="Your other phones will be signed out"
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="currentPassword"
        label="Current password"
        password
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <TextField
        control={form.control}
        name="newPassword"
        label="New password"
        hint="At least 8 characters"
        password
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <RaisedButton label="Save" busy={isSubmitting} onPress={submit} />
    </Sheet>
  );
}
