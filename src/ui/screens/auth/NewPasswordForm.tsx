import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { requestResetCode, resetPassword } from '../../../app/auth/authActions';
import { codeField, newPasswordField } from '../../../app/auth/fields';
import { useRuntime } from '../../../app/hooks/useRuntime';
import { useFeedback } from '../../components/feedback';
import { RaisedButton } from '../../components/RaisedButton';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { CodeField } from '../../forms/CodeField';
import { FormError } from '../../forms/FormError';
import { showSubmitError } from '../../forms/showSubmitError';
import { useSubmit } from '../../forms/useSubmit';

const schema = z.object({ code: codeField, newPassword: newPasswordField });

export function NewPasswordForm({
  serverAddress,
  email,
}: {
  serverAddress: string;
  email: string;
}) {
  const runtime = useRuntime();
  const { showToast } = useFeedback();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '', newPassword: '' },
  });
  const { submit, isSubmitting, errorMessage } = useSubmit(form, (values) =>
    resetPassword(runtime, serverAddress, { email, ...values }),
  );

  const resendCode = () =>
    requestResetCode(runtime, serverAddress, email).then(
      () => showToast('New code sent'),
      (error) => showSubmitError(form, error),
    );

  return (
    <>
      <Text color="textMuted">
        If <Text weight="semibold">{email}</Text> has an account, a code is on its way.
      </Text>
      <CodeField
        control={form.control}
        name="code"
        label="Code from the e-mail"
        onSubmit={() => form.setFocus('newPassword')}
      />
      <TextField
        control={form.control}
        name="newPassword"
        label="New password"
        hint="At least 8 characters. Your other phones will be signed out."
        password
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <RaisedButton label="Set password and sign in" busy={isSubmitting} onPress={submit} />
      <TextButton label="Send a new code" onPress={resendCode} />
    </>
  );
}
