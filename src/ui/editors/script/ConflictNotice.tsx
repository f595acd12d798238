import { StyleSheet, View } from 'react-native';

import type { Script } from '../../../api/generated';
import { useIs24Hour } from '../../../app/hooks/useIs24Hour';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { joinDetails } from '../../format';
import { describeAdvancedSettings, describeSchedule } from '../../screens/scripts/describeSchedule';
import { getTint, radius, space } from '../../theme';

const TITLE = 'Changed on another phone';

interface Props {
  script: Script;
  onKeepDraft: () => void;
  onLoadStored: () => void;
}

export function ConflictNotice({ script, onKeepDraft, onLoadStored }: Props) {
  const schedule = describeSchedule(script, useIs24Hour());
  useAnnouncement(TITLE);
  return (
    <View style={styles.notice}>
      <Text role="alert" weight="semibold" color="warning">
        {TITLE}
      </Text>
      <Text variant="caption">
        Now: {joinDetails(!script.enabled && 'Off', schedule, describeAdvancedSettings(script))}
      </Text>
      <View style={styles.actions}>
        <TextButton label="Use that version" onPress={onLoadStored} />
        <TextButton label="Keep mine" onPress={onKeepDraft} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: space.md,
    paddingTop: space.md,
    borderRadius: radius.button,
    backgroundColor: getTint('warning'),
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
});
