import { useFocusEffect } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import Bell from 'lucide-react-native/icons/bell';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Cpu from 'lucide-react-native/icons/cpu';
import Globe from 'lucide-react-native/icons/globe';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Alert } from '../../../api/generated';
import { alertsResource } from '../../../app/alerts/alertsResource';
import { markInboxRead } from '../../../app/alerts/inboxActions';
import { useNow } from '../../../app/hooks/useNow';
import { usePushPermission } from '../../../app/hooks/usePushPermission';
import { usePagedResource } from '../../../app/hooks/usePagedResource';
import { useSession } from '../../../app/hooks/useSession';
import { EmptyState } from '../../components/EmptyState';
import { ListView } from '../../components/ListView';
import { formatDay } from '../../format';
import type { HomeTabProps } from '../../navigation/routes';
import { space } from '../../theme';
import { getPagingProps } from '../getPagingProps';
import { AlertRow } from './AlertRow';
import { InboxToolbar } from './InboxToolbar';
import { PushDeniedBanner } from './PushDeniedBanner';

function addDayTitles(alerts: Alert[], now: Date) {
  return alerts.map((alert, index) => {
    const previous = alerts[index - 1];
    const isFirstOfDay = !previous || !isSameDay(previous.at, alert.at);
    return { alert, dayTitle: isFirstOfDay ? formatDay(alert.at, now) : undefined };
  });
}

export function AlertsScreen({ navigation }: HomeTabProps<'Alerts'>) {
  const session = useSession();
  const inbox = usePagedResource(alertsResource, {});
  const isPushDenied = usePushPermission() === 'denied';
  const now = useNow();
  const rows = inbox.data && addDayTitles(inbox.data.items, now);
  const unreadCount = inbox.data?.unreadCount ?? 0;

  // Alerts become read when the user leaves. If that request fails, the next visit repeats it.
  useFocusEffect(useCallback(() => () => void markInboxRead(session).catch(() => {}), [session]));

  return (
    <ListView
      items={rows}
      getKey={({ alert }) => alert.id}
      renderItem={(row) => <AlertRow {...row} />}
      gap={space.sm}
      header={
        <View style={styles.header}>
          {isPushDenied && <PushDeniedBanner />}
          {Boolean(rows?.length) && <InboxToolbar unreadCount={unreadCount} />}
        </View>
      }
      empty={
        <EmptyState
          title="No alerts"
          message="You hear about it here when an address changes, a script fails or a machine needs you."
          icons={[Bell, Globe, Cpu, BatteryLow]}
          action={{
            label: 'Choose alerts',
            icon: SlidersHorizontal,
            onPress: () => navigation.navigate('AlertSettings'),
          }}
        />
      }
      {...getPagingProps(inbox)}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm },
});
