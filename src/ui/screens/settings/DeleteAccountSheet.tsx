import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { accountDeletionSchema } from '../../../app/account/accountActions';
import { useRuntime } from '../../../app/hooks/useRuntime';
import { useSession } from '../../../app/hooks/useSession';
import { useFeedback } from '../../components/feedback';
import { RaisedButton } from '../../components/RaisedButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { FormError } from '../../forms/FormError';
import { useSubmit } from '../../forms/useSubmit';

export function DeleteAccountSheet({ email, onClose }: { email: string; onClose: () => void }) {
  const session = useSession();
  const runtime = useRuntime();
  const { confirm } = useFeedback();
  const form = useForm({
    resolver: zodResolver(accountDeletionSchema),
    defaultValues: { password: '' },
  });
  const { submit, isSubmitting, errorMessage } = useSubmit(form, async (values) => {
    const isConfirmed = await confirm({
      title: 'Delete this account?',
      message: `${email} and all of its data are deleted from the server. This cannot be undone.`,
      confirmLabel: 'Delete for good',
      destructive: true,
    });
    if (isConfirmed) await runtime.deleteAccount(session, values);
  });

  return (
    <Sheet title="Delete account" subtitle={email} onClose={onClose}>
      <Text color="textMuted">
        Your machines are unpaired, and their history, photos and shares are deleted. The scripts
        stay on your computers.
      </Text>
      <TextField
        control={form.control}
        name="password"
        label="Password"
        password
        autoComplete="current-password"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <RaisedButton
        label="Delete my account"
        variant="danger"
        busy={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
