import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { requestResetCode } from '../../../app/auth/authActions';
import { emailField } from '../../../app/auth/fields';
import { useRuntime } from '../../../app/hooks/useRuntime';
import { RaisedButton } from '../../components/RaisedButton';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { FormError } from '../../forms/FormError';
import { useSubmit } from '../../forms/useSubmit';
import { EMAIL_INPUT_PROPS } from './inputProps';

const schema = z.object({ email: emailField });

interface Props {
  serverAddress: string;
  email: string;
  onSent: (email: string) => void;
}

export function ResetCodeRequestForm({ serverAddress, email, onSent }: Props) {
  const runtime = useRuntime();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email } });
  const { submit, isSubmitting, errorMessage } = useSubmit(form, async (values) => {
    await requestResetCode(runtime, serverAddress, values.email);
    onSent(values.email);
  });

  return (
    <>
      <Text color="textMuted">
        Enter the address you sign in with to get a code for setting a new password.
      </Text>
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        {...EMAIL_INPUT_PROPS}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <RaisedButton label="Send code" busy={isSubmitting} onPress={submit} />
    </>
  );
}
