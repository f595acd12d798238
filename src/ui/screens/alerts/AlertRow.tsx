import MonitorCheck from 'lucide-react-native/icons/monitor-check';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Alert } from '../../../api/generated';
import { useIs24Hour } from '../../../app/hooks/useIs24Hour';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SectionTitle } from '../../components/SectionTitle';
import { StatusDot } from '../../components/StatusDot';
import { Text } from '../../components/Text';
import { formatClock } from '../../format';
import { space } from '../../theme';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { ALERT_TYPES } from './alertLabels';
import { openAlertTarget } from './openAlertTarget';

interface Props {
  alert: Alert;
  /** Set on the first alert of each day. */
  dayTitle: string | undefined;
}

const RECOVERY_APPEARANCE = { icon: MonitorCheck, color: 'success' } as const;

export const AlertRow = memo(function AlertRow({ alert, dayTitle }: Props) {
  const is24Hour = useIs24Hour();
  const isNarrow = useIsNarrow('listRow');
  const { icon, color } = alert.isRecovery ? RECOVERY_APPEARANCE : ALERT_TYPES[alert.type];
  const clock = formatClock(alert.at, is24Hour);
  return (
    <View style={styles.container}>
      {dayTitle !== undefined && <SectionTitle title={dayTitle} />}
      <Card
        accessibilityLabel={`${alert.read ? '' : 'Unread: '}${alert.title}, ${alert.body} ${clock}`}
        onPress={() => openAlertTarget(alert)}
        style={styles.card}
      >
        {!isNarrow && <IconTile tinted icon={icon} color={color} size={36} />}
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text weight={alert.read ? 'medium' : 'bold'} style={styles.texts}>
              {alert.title}
            </Text>
            <View style={styles.time}>
              {!alert.read && <StatusDot color="accent" />}
              <Text variant="caption" color={alert.read ? 'textMuted' : 'accent'} tabular>
                {clock}
              </Text>
            </View>
          </View>
          <Text variant="caption" color="textMuted">
            {alert.body}
          </Text>
        </View>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: space.sm },
  card: { flexDirection: 'row', gap: space.md, padding: space.md },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  time: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 1, paddingTop: 2 },
});
