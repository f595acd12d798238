import { useState } from 'react';

import { formatServerAddress } from '../../../app/auth/serverAddress';
import { useServerInfo } from '../../../app/auth/useServerInfo';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { NewPasswordForm } from './NewPasswordForm';
import { ResetCodeRequestForm } from './ResetCodeRequestForm';
import { UnavailableNotice } from './UnavailableNotice';

export function ResetPasswordScreen({ route }: StackScreenProps<'ResetPassword'>) {
  const { serverAddress, email } = route.params;
  const serverInfo = useServerInfo(serverAddress);
  const [recipient, setRecipient] = useState<string>();

  return (
    <Screen
      header={
        <ScreenHeader
          title="Reset password"
          subtitle={`on ${formatServerAddress(serverAddress)}`}
        />
      }
    >
      {serverInfo?.passwordResetAvailable === false ? (
        <UnavailableNotice
          title="No e-mail on this server"
          message="This server cannot send a reset code. Ask the person who runs it."
        />
      ) : recipient === undefined ? (
        <ResetCodeRequestForm serverAddress={serverAddress} email={email} onSent={setRecipient} />
      ) : (
        <NewPasswordForm serverAddress={serverAddress} email={recipient} />
      )}
    </Screen>
  );
}
