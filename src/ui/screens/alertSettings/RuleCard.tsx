import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import type { AlertRule, Channel, ChannelStatus } from '../../../api/generated';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { Text } from '../../components/Text';
import { space } from '../../theme';
import { ALERT_TYPES } from '../alerts/alertLabels';
import { CHANNELS, describeUndeliverable, getChannelState } from './channelLabels';
import { RuleOptions } from './RuleOptions';
import { useAlertRuleEditor } from './useAlertRuleEditor';

interface Props {
  savedRule: AlertRule;
  channels: ChannelStatus[];
  isPushDenied: boolean;
}

export function RuleCard({ savedRule, channels, isPushDenied }: Props) {
  const { rule, changeRule } = useAlertRuleEditor(savedRule);
  const { label, condition, icon, color } = ALERT_TYPES[rule.type];
  const isChosen = (channel: Channel) => rule.channels.includes(channel);
  const warning = channels
    .filter(({ channel }) => isChosen(channel))
    .flatMap(
      (status) =>
        describeUndeliverable(status.channel, getChannelState(status, isPushDenied)) ?? [],
    )
    .join(' ');

  function toggleChannel(channel: Channel) {
    const others = rule.channels.filter((chosen) => chosen !== channel);
    changeRule({ channels: isChosen(channel) ? others : [...others, channel] });
  }

  return (
    <Card style={styles.card}>
      <SwitchRow
        label={label}
        description={condition}
        icon={icon}
        iconColor={rule.enabled ? color : 'textMuted'}
        value={rule.enabled}
        onChange={(enabled) => changeRule({ enabled })}
      />
      {rule.enabled && (
        <>
          <View style={styles.channels}>
            <View style={styles.chips}>
              {channels.map(({ channel }) => (
                <Chip
                  key={channel}
                  label={CHANNELS[channel].label}
                  accessibilityLabel={`${label} by ${CHANNELS[channel].label}`}
                  icon={isChosen(channel) ? Check : undefined}
                  selected={isChosen(channel)}
                  onPress={() => toggleChannel(channel)}
                />
              ))}
            </View>
            {warning !== '' && (
              <Text variant="caption" color="warning">
                {warning}
              </Text>
            )}
            {rule.channels.length === 0 && (
              <Text variant="caption" color="textMuted">
                Appears only in the Alerts tab.
              </Text>
            )}
          </View>
          <RuleOptions rule={rule} onChange={changeRule} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs },
  channels: { gap: space.sm, paddingTop: 2, paddingBottom: space.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
