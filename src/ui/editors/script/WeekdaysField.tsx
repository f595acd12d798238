import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sortWeekdays } from '../../../app/scripts/scriptDraft';
import { Chip } from '../../components/Chip';
import { useFeedback } from '../../components/feedback';
import { FieldError } from '../../components/FieldError';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useControlScale } from '../../components/useControlScale';
import { matchWeekdayPresets, WEEKDAYS } from '../../screens/scripts/describeSchedule';
import { colors, maxControlFontScale, radius, space, touchTarget } from '../../theme';
import type { FieldProps } from './types';

const BUTTON_GAP = 5;
/** Below this window width at a font scale of 1, a button has room for two letters. */
const MIN_WIDTH_FOR_THREE_LETTERS = 270;

export function WeekdaysField({ control }: FieldProps) {
  const { playTap } = useFeedback();
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const unscaledWidth = useWindowDimensions().width / useControlScale();
  const letterCount = unscaledWidth < MIN_WIDTH_FOR_THREE_LETTERS ? 2 : 3;

  function setWeekdays(weekdays: readonly number[]) {
    playTap();
    field.onChange(sortWeekdays(weekdays));
  }

  return (
    <>
      <View style={styles.buttons}>
        {WEEKDAYS.map(({ value, label, name }) => {
          const isChosen = field.value.includes(value);
          return (
            <Touchable
              key={value}
              role="checkbox"
              accessibilityLabel={name}
              aria-checked={isChosen}
              hitSlop={BUTTON_GAP / 2}
              onPress={() =>
                setWeekdays(
                  isChosen ? field.value.filter((day) => day !== value) : [...field.value, value],
                )
              }
              style={[
                styles.button,
                isChosen && styles.chosen,
                fieldState.invalid && styles.invalid,
              ]}
            >
              <Text
                variant="caption"
                weight="bold"
                color={isChosen ? 'textOnAccent' : 'textMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={maxControlFontScale}
              >
                {label.slice(0, letterCount)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={fieldState.error?.message} />
      <View style={styles.presets}>
        {matchWeekdayPresets(field.value).map(({ label, weekdays, isMatch }) => (
          <Chip
            key={label}
            label={label}
            selected={isMatch}
            onPress={() => setWeekdays(weekdays)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: BUTTON_GAP, paddingBottom: 2 },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: touchTarget - 2,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radius.button,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 2px 0 ${colors.edge}`,
  },
  chosen: { backgroundColor: colors.accent, boxShadow: `0 3px 0 ${colors.accentEdge}` },
  invalid: { borderColor: colors.danger },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
