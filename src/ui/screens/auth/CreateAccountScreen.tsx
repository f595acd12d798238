import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { signUp } from '../../../app/auth/authActions';
import { displayNameField, emailField, newPasswordField } from '../../../app/auth/fields';
import { formatServerAddress } from '../../../app/auth/serverAddress';
import { useServerInfo } from '../../../app/auth/useServerInfo';
import { useRuntime } from '../../../app/hooks/useRuntime';
import { RaisedButton } from '../../components/RaisedButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { FormError } from '../../forms/FormError';
import { useSubmit } from '../../forms/useSubmit';
import type { StackScreenProps } from '../../navigation/routes';
import { EMAIL_INPUT_PROPS, NEXT_INPUT_PROPS } from './inputProps';
import { UnavailableNotice } from './UnavailableNotice';

const schema = z.object({
  displayName: displayNameField,
  email: emailField,
  password: newPasswordField,
});

export function CreateAccountScreen({ route }: StackScreenProps<'CreateAccount'>) {
  const { serverAddress, email } = route.params;
  const runtime = useRuntime();
  const serverInfo = useServerInfo(serverAddress);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: '', email, password: '' },
  });
  const { submit, isSubmitting, errorMessage } = useSubmit(form, (values) =>
    signUp(runtime, serverAddress, values),
  );
  const header = (
    <ScreenHeader title="Create account" subtitle={`on ${formatServerAddress(serverAddress)}`} />
  );

  if (serverInfo?.signupEnabled === false) {
    return (
      <Screen header={header}>
        <UnavailableNotice
          title="Sign-up is closed"
          message="This server does not accept new accounts. Ask the person who runs it."
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<RaisedButton label="Create account" busy={isSubmitting} onPress={submit} />}
    >
      <FormError message={errorMessage} />
      <TextField
        control={form.control}
        name="displayName"
        label="Name"
        hint="Shown to the people you share a machine with"
        autoComplete="name"
        autoCapitalize="words"
        {...NEXT_INPUT_PROPS}
        onSubmitEditing={() => form.setFocus('email')}
      />
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        {...EMAIL_INPUT_PROPS}
        {...NEXT_INPUT_PROPS}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label="Password"
        hint="At least 8 characters"
        password
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
