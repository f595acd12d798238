import type { AlertRule, ChannelStatus } from '../../../api/generated';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { space } from '../../theme';
import { ALERT_TYPES } from '../alerts/alertLabels';
import { RuleChannels } from './RuleChannels';
import { RuleOptions } from './RuleOptions';
import { useAlertRuleEditor } from './useAlertRuleEditor';

interface Props {
  savedRule: AlertRule;
  statuses: ChannelStatus[];
  isPushDenied: boolean;
}

export function RuleCard({ savedRule, ...channelProps }: Props) {
  const { rule, changeRule } = useAlertRuleEditor(savedRule);
  const { label, condition, icon, color } = ALERT_TYPES[rule.type];
  return (
    <Card style={{ paddingVertical: space.xs }}>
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
          <RuleChannels
            {...channelProps}
            rule={rule}
            onChange={(channels) => changeRule({ channels })}
          />
          <RuleOptions rule={rule} onChange={changeRule} />
        </>
      )}
    </Card>
  );
}
