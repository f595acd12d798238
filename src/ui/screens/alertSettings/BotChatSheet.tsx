import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { zUpdateUserRequest } from '../../../api/generated/zod.gen';
import { saveBotChatId } from '../../../app/alerts/alertSettingsActions';
import { useSession } from '../../../app/hooks/useSession';
import { useFeedback } from '../../components/feedback';
import { RaisedButton } from '../../components/RaisedButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { FormError } from '../../forms/FormError';
import { useSubmit } from '../../forms/useSubmit';
import { RemoveDestinationButton } from './RemoveDestinationButton';

const schema = z.object({
  botChatId: z
    .string()
    .trim()
    .refine(
      (botChatId) => zUpdateUserRequest.safeParse({ botChatId }).success,
      'Enter a number like 123456789, or a name like @mychannel',
    ),
});

export function BotChatSheet({ chatId, onClose }: { chatId: string | null; onClose: () => void }) {
  const session = useSession();
  const { showToast } = useFeedback();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { botChatId: chatId ?? '' },
  });
  const { submit, isSubmitting, errorMessage } = useSubmit(form, async ({ botChatId }) => {
    await saveBotChatId(session, botChatId);
    showToast('Chat id saved');
    onClose();
  });

  return (
    <Sheet title="Chat bot" hasUnsavedChanges={form.formState.isDirty} onClose={onClose}>
      <Text color="textMuted">
        Send any message to this server’s bot first, so that it may write to you. To find your chat
        id in Telegram, message @userinfobot.
      </Text>
      <TextField
        control={form.control}
        name="botChatId"
        label="Chat id"
        hint="A group’s id starts with a minus sign"
        mono
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <RaisedButton label="Save" busy={isSubmitting} onPress={submit} />
      {chatId !== null && (
        <RemoveDestinationButton
          label="Remove chat"
          destination={`chat ${chatId}`}
          remove={() => saveBotChatId(session, null)}
          onRemoved={onClose}
        />
      )}
    </Sheet>
  );
}
