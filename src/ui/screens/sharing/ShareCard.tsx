import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import Ticket from 'lucide-react-native/icons/ticket';
import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';

import type { Share } from '../../../api/generated';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatTimeAgo, formatTimeUntil } from '../../format';
import { maxControlFontScale, space } from '../../theme';
import { useCopyText } from '../shortcuts/useCopyText';
import { formatInviteCode } from './inviteText';
import { listGranted } from './permissionLabels';
import { useSendInvite } from './useSendInvite';

interface Props {
  share: Share;
  now: Date;
  onEdit: () => void;
}

export function ShareCard({ share, now, onEdit }: Props) {
  const { guestName, code, expiresAt, createdAt } = share;
  const title = guestName ?? 'Not accepted yet';
  const granted = listGranted(share);
  const caption = expiresAt
    ? `Expires ${formatTimeUntil(expiresAt, now)}`
    : `Invited ${formatTimeAgo(createdAt, now)}`;

  return (
    <Card style={styles.stack}>
      <Touchable
        accessibilityLabel={[title, ...granted.map(({ label }) => label), caption].join(', ')}
        accessibilityHint="Changes permissions or revokes"
        hitSlop={space.md}
        onPress={onEdit}
        style={styles.stack}
      >
        <View style={styles.row}>
          <IconTile icon={code === null ? User : Ticket} />
          <View style={styles.grow}>
            <Text variant="subheading" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          </View>
          <Icon icon={ChevronRight} color="textMuted" size={18} />
        </View>
        <View style={styles.pills}>
          {granted.map(({ name, label, icon }) => (
            <Pill key={name} label={label} icon={icon} />
          ))}
        </View>
      </Touchable>
      {code !== null && <InviteCode machineId={share.machineId} code={code} />}
    </Card>
  );
}

function InviteCode({ machineId, code }: { machineId: string; code: string }) {
  const copyText = useCopyText();
  const sendInvite = useSendInvite(machineId);
  const text = formatInviteCode(code);
  return (
    <Card tone="inset" style={styles.code}>
      <Text
        mono
        selectable
        variant="heading"
        maxFontSizeMultiplier={maxControlFontScale}
        style={styles.grow}
      >
        {text}
      </Text>
      <IconButton
        icon={Copy}
        color="textMuted"
        accessibilityLabel="Copy code"
        onPress={() => copyText(text, 'invite code')}
      />
      <IconButton
        icon={ShareIcon}
        color="accent"
        accessibilityLabel="Send invite"
        onPress={() => sendInvite(code)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + 2 },
  code: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2, paddingRight: 0 },
});
