import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { userResource } from '../../../app/auth/userResource';
import { useResource } from '../../../app/hooks/useResource';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RowGroup } from '../../components/RowGroup';
import { LinkRow } from '../../components/rows/LinkRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonCards } from '../../components/Skeleton';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DisplayNameSheet } from './DisplayNameSheet';
import { PasswordSheet } from './PasswordSheet';
import { ProfileSummary } from './ProfileSummary';

export function AccountScreen() {
  const { data: user, error, refresh } = useResource(userResource, {});
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | 'deletion' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen
      header={<ScreenHeader title="Account" />}
      banner={<OfflineBanner />}
      onRefresh={refresh}
    >
      {!user &&
        (error ? (
          <ErrorState message={getErrorMessage(error)} onRetry={refresh} />
        ) : (
          <SkeletonCards count={3} />
        ))}
      {user && (
        <>
          <Card>
            <ProfileSummary user={user} />
          </Card>
          <RowGroup>
            <LinkRow
              icon={UserRound}
              label="Change name"
              description="Shown to the people you share with"
              onPress={() => setOpenSheet('name')}
            />
            <LinkRow
              icon={KeyRound}
              label="Change password"
              description="Signs out your other phones"
              onPress={() => setOpenSheet('password')}
            />
          </RowGroup>
          <SectionTitle title="Your data" />
          <RowGroup>
            <LinkRow
              icon={Trash}
              label="Delete account"
              description="With its machines, history and photos"
              destructive
              onPress={() => setOpenSheet('deletion')}
            />
          </RowGroup>
          {openSheet === 'name' && (
            <DisplayNameSheet displayName={user.displayName} onClose={closeSheet} />
          )}
          {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
          {openSheet === 'deletion' && (
            <DeleteAccountSheet email={user.email} onClose={closeSheet} />
          )}
        </>
      )}
    </Screen>
  );
}
