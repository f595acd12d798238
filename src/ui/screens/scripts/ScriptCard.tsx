import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Play from 'lucide-react-native/icons/play';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Script } from '../../../api/generated';
import { useIsFavorite } from '../../../app/favorites/useIsFavorite';
import { useIs24Hour } from '../../../app/hooks/useIs24Hour';
import { isRunActive } from '../../../app/runs/runState';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { RaisedButton } from '../../components/RaisedButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { joinDetails } from '../../format';
import { cardPadding, space } from '../../theme';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { StopButton } from '../runs/StopButton';
import { useRunScript } from '../runs/useRunScript';
import { describeSchedule } from './describeSchedule';
import { SCRIPT_KINDS, TRIGGERS } from './scriptLabels';
import { ScriptStatusLine } from './ScriptStatusLine';

interface Props {
  script: Script;
  onOpen: (scriptId: string) => void;
}

export const ScriptCard = memo(function ScriptCard({ script, onOpen }: Props) {
  const { id, machineId, name, enabled, trigger, lastRun } = script;
  const runScript = useRunScript();
  const isNarrow = useIsNarrow('listRow');
  const isFavorite = useIsFavorite({ kind: 'script', machineId, scriptId: id });
  const details = joinDetails(
    SCRIPT_KINDS[script.kind].label,
    describeSchedule(script, useIs24Hour()),
  );
  const icon = trigger === 'time' && !enabled ? CalendarOff : TRIGGERS[trigger].icon;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          accessibilityLabel={`${name}, ${details}`}
          accessibilityHint="Opens its settings"
          onPress={() => onOpen(id)}
          style={styles.summary}
        >
          {!isNarrow && <IconTile icon={icon} color={enabled ? 'accent' : 'textMuted'} />}
          <View style={styles.texts}>
            <View style={styles.nameRow}>
              <Text variant="subheading" numberOfLines={2} style={styles.name}>
                {name}
              </Text>
              {isFavorite && <Icon icon={Star} color="accent" size={14} filled />}
            </View>
            <Text variant="caption" color="textMuted">
              {details}
            </Text>
          </View>
        </Touchable>
        {/* The keys keep a busy state from moving to another script when the list recycles this card. */}
        {lastRun && isRunActive(lastRun) ? (
          <StopButton key={lastRun.id} run={lastRun} size="compact" />
        ) : (
          <RaisedButton
            key={id}
            label="Run"
            accessibilityLabel={`Run ${name}`}
            icon={Play}
            size="compact"
            onPress={() => runScript(script)}
          />
        )}
      </View>
      <View style={styles.divider}>
        <Divider />
      </View>
      <ScriptStatusLine script={script} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: cardPadding },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: cardPadding,
    paddingVertical: space.md,
  },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  name: { flexShrink: 1 },
  divider: { paddingHorizontal: cardPadding },
});
