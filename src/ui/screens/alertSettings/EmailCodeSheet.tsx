import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { confirmEmailCode } from '../../../app/alerts/alertSettingsActions';
import { codeField, extractCode } from '../../../app/auth/fields';
import { useSession } from '../../../app/hooks/useSession';
import { useFeedback } from '../../components/feedback';
import { RaisedButton } from '../../components/RaisedButton';
import { Sheet } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { FormError } from '../../forms/FormError';
import { useSubmit } from '../../forms/useSubmit';

interface Props {
  email: string;
  onChangeAddress: () => void;
  onClose: () => void;
}

const schema = z.object({ code: z.string().transform(extractCode).pipe(codeField) });

export function EmailCodeSheet({ email, onChangeAddress, onClose }: Props) {
  const session = useSession();
  const { showToast } = useFeedback();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { code: '' } });
  const { submit, isSubmitting, errorMessage } = useSubmit(form, async ({ code }) => {
    await confirmEmailCode(session, code);
    showToast('Address confirmed');
    onClose();
  });

  return (
    <Sheet
      title="Check your e-mail"
      subtitle={`A code was sent to ${email}`}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="code"
        label="Code"
        mono
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <RaisedButton label="Confirm address" busy={isSubmitting} onPress={submit} />
      <TextButton label="Send again or change address" onPress={onChangeAddress} />
    </Sheet>
  );
}
