import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet } from 'react-native';

import { useRuntime } from '../../../app/hooks/useRuntime';
import { useSession } from '../../../app/hooks/useSession';
import { useUser } from '../../../app/hooks/useUser';
import { Card } from '../../components/Card';
import { useFeedback } from '../../components/feedback';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { LinkRow } from '../../components/rows/LinkRow';
import { ValueRow } from '../../components/rows/ValueRow';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import type { HomeTabProps } from '../../navigation/routes';
import { space } from '../../theme';
import { ProfileSummary } from './ProfileSummary';

export function SettingsTab({ navigation }: HomeTabProps<'Settings'>) {
  const { appVersion, signOut } = useRuntime();
  const { serverAddress } = useSession().credentials;
  const { confirm } = useFeedback();
  const user = useUser();
  const openAccount = () => navigation.navigate('Account');

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: 'Sign out of this phone?',
      message:
        'It stops getting alerts and forgets your machines. Schedules keep running on the computers.',
      confirmLabel: 'Sign out',
      destructive: true,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Screen>
      {user && (
        <Card
          accessibilityLabel={`${user.displayName}, ${user.email}`}
          onPress={openAccount}
          style={styles.profile}
        >
          <ProfileSummary user={user} />
          <Icon icon={ChevronRight} color="textMuted" size={18} />
        </Card>
      )}
      <RowGroup>
        <LinkRow
          icon={Bell}
          label="Alerts settings"
          description="What you hear about, and where"
          onPress={() => navigation.navigate('AlertSettings')}
        />
        <LinkRow
          icon={UserRound}
          label="Account"
          description="Name, password and your data"
          onPress={openAccount}
        />
      </RowGroup>
      <SectionTitle title="About" />
      <RowGroup>
        <ValueRow icon={Server} iconColor="textMuted" label="Server" value={serverAddress} mono />
        <ValueRow icon={Smartphone} iconColor="textMuted" label="Version" value={appVersion} />
      </RowGroup>
      <RowGroup>
        <LinkRow
          icon={LogOut}
          label="Sign out"
          destructive
          trailingIcon={null}
          onPress={confirmSignOut}
        />
      </RowGroup>
      <Text variant="caption" color="textMuted" align="center">
        Hostdeck talks only to your server and collects nothing.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
