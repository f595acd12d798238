import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import { clearInbox, markInboxRead } from '../../../app/alerts/inboxActions';
import { useSession } from '../../../app/hooks/useSession';
import { useFeedback } from '../../components/feedback';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useErrorToast } from '../../components/useErrorToast';
import { space } from '../../theme';

export function InboxToolbar({ unreadCount }: { unreadCount: number }) {
  const navigation = useNavigation();
  const session = useSession();
  const { confirm, showToast } = useFeedback();
  const runWithErrorToast = useErrorToast();

  async function clearIfConfirmed() {
    const isConfirmed = await confirm({
      title: 'Clear all alerts?',
      message: 'Every alert is removed from your inbox, on all of your phones.',
      confirmLabel: 'Clear',
      destructive: true,
    });
    if (!isConfirmed) return;
    await clearInbox(session);
    showToast('Alerts cleared');
  }

  return (
    <View style={styles.toolbar}>
      <Text variant="subheading" style={styles.status}>
        {unreadCount > 0 ? `${unreadCount} unread` : 'All read'}
      </Text>
      {unreadCount > 0 && (
        <IconButton
          icon={CheckCheck}
          color="accent"
          accessibilityLabel="Mark all as read"
          onPress={() => runWithErrorToast(() => markInboxRead(session))}
        />
      )}
      <IconButton
        icon={Trash}
        color="textMuted"
        accessibilityLabel="Clear all alerts"
        onPress={() => runWithErrorToast(clearIfConfirmed)}
      />
      <IconButton
        icon={SlidersHorizontal}
        color="textMuted"
        accessibilityLabel="Alerts settings"
        onPress={() => navigation.navigate('AlertSettings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -space.md,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
  status: { flex: 1 },
});
