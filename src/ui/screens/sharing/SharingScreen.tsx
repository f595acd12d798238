import Camera from 'lucide-react-native/icons/camera';
import Eye from 'lucide-react-native/icons/eye';
import Play from 'lucide-react-native/icons/play';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getListErrorMessage } from '../../../api/errorMessages';
import type { Share } from '../../../api/generated';
import { useMachineValue } from '../../../app/hooks/useMachine';
import { useNow } from '../../../app/hooks/useNow';
import { useResource } from '../../../app/hooks/useResource';
import { sharesResource } from '../../../app/shares/sharesResource';
import { EmptyState } from '../../components/EmptyState';
import { ListView } from '../../components/ListView';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RaisedButton } from '../../components/RaisedButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import type { StackScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { EditShareSheet } from './EditShareSheet';
import { InviteSheet } from './InviteSheet';
import { ShareCard } from './ShareCard';

function buildSection(title: string, shares: Share[]) {
  return shares.map((share, index) => ({ share, sectionTitle: index === 0 ? title : undefined }));
}

/** Invites come first, so that a new code is in view. One that expires on screen is dropped. */
function buildRows(shares: Share[], now: Date) {
  const invites = shares.filter(({ expiresAt }) => expiresAt !== null && new Date(expiresAt) > now);
  const activeShares = shares.filter(({ state }) => state === 'active');
  return [
    ...buildSection('Pending invites', invites),
    ...buildSection('People with access', activeShares),
  ];
}

export function SharingScreen({ route }: StackScreenProps<'Sharing'>) {
  const { machineId } = route.params;
  const { data: shares, error, refresh } = useResource(sharesResource, { machineId });
  const machineName = useMachineValue(machineId, ({ name }) => name);
  const now = useNow();
  const [isInviting, setIsInviting] = useState(false);
  const [editedId, setEditedId] = useState<string | null>(null);
  if (machineName === undefined) return null;

  const rows = shares && buildRows(shares, now);
  const editedShare = shares?.find(({ id }) => id === editedId);
  const invite = { label: 'Invite a friend', icon: UserPlus, onPress: () => setIsInviting(true) };

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title="Sharing" subtitle={machineName} />}
      banner={<OfflineBanner />}
      footer={Boolean(rows?.length) && <RaisedButton {...invite} />}
    >
      <ListView
        items={rows}
        errorMessage={getListErrorMessage(error, rows !== undefined)}
        getKey={({ share }) => share.id}
        renderItem={({ share, sectionTitle }) => (
          <View style={styles.row}>
            {sectionTitle !== undefined && <SectionTitle title={sectionTitle} />}
            <ShareCard share={share} now={now} onEdit={() => setEditedId(share.id)} />
          </View>
        )}
        empty={
          <EmptyState
            title="Only you have access"
            message="Let a friend check this machine, run its scripts or take a photo. You choose which."
            icons={[Users, Eye, Play, Camera]}
            action={invite}
          />
        }
        onRefresh={refresh}
      />
      {isInviting && <InviteSheet machineId={machineId} onClose={() => setIsInviting(false)} />}
      {editedShare && (
        <EditShareSheet
          share={editedShare}
          machineName={machineName}
          onClose={() => setEditedId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm },
});
