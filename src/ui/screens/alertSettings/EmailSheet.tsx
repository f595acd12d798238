import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { User } from '../../../api/generated';
import { removeEmailAddress, requestEmailCode } from '../../../app/alerts/alertSettingsActions';
import { emailField } from '../../../app/auth/fields';
import { useSession } from '../../../app/hooks/useSession';
import { RaisedButton } from '../../components/RaisedButton';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { FormError } from '../../forms/FormError';
import { useSubmit } from '../../forms/useSubmit';
import { EmailCodeSheet } from './EmailCodeSheet';
import { RemoveDestinationButton } from './RemoveDestinationButton';

interface Props {
  user: User;
  onClose: () => void;
}

/** Asks for an address, and then for the code that was sent to it. */
export function EmailSheet({ user, onClose }: Props) {
  const [isAwaitingCode, setIsAwaitingCode] = useState(user.pendingAlertEmail !== null);
  return isAwaitingCode ? (
    <EmailCodeSheet
      email={user.pendingAlertEmail ?? user.alertEmail ?? ''}
      onChangeAddress={() => setIsAwaitingCode(false)}
      onClose={onClose}
    />
  ) : (
    <AddressSheet user={user} onCodeSent={() => setIsAwaitingCode(true)} onClose={onClose} />
  );
}

const schema = z.object({ email: emailField });

function AddressSheet({ user, onCodeSent, onClose }: Props & { onCodeSent: () => void }) {
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: user.pendingAlertEmail ?? user.alertEmail ?? user.email },
  });
  const { submit, isSubmitting, errorMessage } = useSubmit(form, async ({ email }) => {
    await requestEmailCode(session, email);
    onCodeSent();
  });
  const storedAddress = user.alertEmail ?? user.pendingAlertEmail;

  return (
    <Sheet title="E-mail for alerts" hasUnsavedChanges={form.formState.isDirty} onClose={onClose}>
      <TextField
        control={form.control}
        name="email"
        label="E-mail address"
        hint="Alerts go there once you have entered the code"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        keyboardType="email-address"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <RaisedButton label="Send code" busy={isSubmitting} onPress={submit} />
      {storedAddress !== null && (
        <RemoveDestinationButton
          label="Remove address"
          destination={storedAddress}
          remove={() => removeEmailAddress(session)}
          onRemoved={onClose}
        />
      )}
    </Sheet>
  );
}
