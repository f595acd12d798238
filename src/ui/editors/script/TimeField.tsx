import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useIs24Hour } from '../../../app/hooks/useIs24Hour';
import { useNow } from '../../../app/hooks/useNow';
import { usePlatform } from '../../../app/hooks/useRuntime';
import { isTimeOfDay } from '../../../app/scripts/scriptDraft';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatTimeOfDay } from '../../format';
import { colors, maxControlFontScale, radius, space } from '../../theme';
import { describeMachineTime } from './describeTimeZone';
import type { FieldProps, ScriptMachine } from './types';

export function TimeField({ control, machine }: FieldProps & { machine: ScriptMachine }) {
  const { TimePicker } = usePlatform();
  const { field, fieldState } = useController({ control, name: 'timeOfDay' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const now = useNow();
  const is24Hour = useIs24Hour();
  const timeOfDay = isTimeOfDay(field.value) ? field.value : null;
  const timeText = timeOfDay === null ? '--:--' : formatTimeOfDay(timeOfDay, is24Hour);
  const zoneText = describeMachineTime(machine, timeOfDay, now, is24Hour);

  return (
    <>
      <View style={[styles.panel, fieldState.invalid && styles.invalid]}>
        <Touchable
          accessibilityLabel={`Change time, ${timeText}`}
          accessibilityHint={zoneText}
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          style={styles.summary}
        >
          <View style={styles.texts}>
            <Text
              variant="display"
              tabular
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxControlFontScale}
            >
              {timeText}
            </Text>
            <Text variant="caption" color="textMuted">
              {zoneText}
            </Text>
          </View>
          <Icon icon={isPickerOpen ? Check : Pencil} color="accent" />
        </Touchable>
        {isPickerOpen && (
          <TimePicker
            value={field.value}
            onChange={field.onChange}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
      </View>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  invalid: { borderColor: colors.danger },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm + 2,
    paddingBottom: space.md,
  },
  texts: { flex: 1 },
});
