import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import type { AlertRule, Channel, ChannelStatus } from '../../../api/generated';
import { Chip } from '../../components/Chip';
import { useFeedback } from '../../components/feedback';
import { Text } from '../../components/Text';
import { dimmedOpacity, space } from '../../theme';
import { ALERT_TYPES } from '../alerts/alertLabels';
import { CHANNELS, describeUndeliverable, getChannelState } from './channelLabels';

interface Props {
  rule: AlertRule;
  statuses: ChannelStatus[];
  isPushDenied: boolean;
  onChange: (channels: Channel[]) => void;
}

/** A channel that cannot deliver is shown as off, but stays in the rule for when it can. */
export function RuleChannels({ rule, statuses, isPushDenied, onChange }: Props) {
  const { showToast } = useFeedback();
  const options = statuses.map((status) => {
    const { channel } = status;
    const problem = describeUndeliverable(channel, getChannelState(status, isPushDenied));
    return { channel, problem, isOn: !problem && rule.channels.includes(channel) };
  });

  function toggleChannel(channel: Channel) {
    const others = rule.channels.filter((chosen) => chosen !== channel);
    onChange(rule.channels.includes(channel) ? others : [...others, channel]);
  }

  return (
    <View style={styles.container}>
      <View style={styles.chips}>
        {options.map(({ channel, problem, isOn }) => (
          <View key={channel} style={problem !== undefined && styles.undeliverable}>
            <Chip
              label={CHANNELS[channel].label}
              accessibilityLabel={`${ALERT_TYPES[rule.type].label} by ${CHANNELS[channel].label}`}
              icon={isOn ? Check : undefined}
              selected={isOn}
              onPress={() => (problem ? showToast(problem, 'info') : toggleChannel(channel))}
            />
          </View>
        ))}
      </View>
      {!options.some(({ isOn }) => isOn) && (
        <Text variant="caption" color="textMuted">
          Appears only in the Alerts tab.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.sm, paddingTop: 2, paddingBottom: space.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + 2 },
  undeliverable: { opacity: dimmedOpacity },
});
