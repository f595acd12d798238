import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Machine } from '../../../api/generated';
import { createNameField } from '../../../app/auth/fields';
import { useSession } from '../../../app/hooks/useSession';
import { renameMachine } from '../../../app/machines/machineActions';
import { useFeedback } from '../../components/feedback';
import { RaisedButton } from '../../components/RaisedButton';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { FormError } from '../../forms/FormError';
import { useSubmit } from '../../forms/useSubmit';

const schema = z.object({ name: createNameField('Enter a name') });

export function RenameSheet({ machine, onClose }: { machine: Machine; onClose: () => void }) {
  const session = useSession();
  const { showToast } = useFeedback();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { name: machine.name } });
  const { submit, isSubmitting, errorMessage } = useSubmit(form, async ({ name }) => {
    await renameMachine(session, machine.id, name);
    showToast(`Renamed to ${name}`);
    onClose();
  });

  return (
    <Sheet title="Rename machine" hasUnsavedChanges={form.formState.isDirty} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        hint="Only changes the name in Hostdeck"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <RaisedButton label="Save" busy={isSubmitting} onPress={submit} />
    </Sheet>
  );
}
