import { StyleSheet, View } from 'react-native';
import { colors, maxControlFontScale, radius, space } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const TRACK_PADDING = 3;

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View role="tablist" accessibilityLabel={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            accessibilityLabel={option.label}
            aria-selected={isSelected}
            hitSlop={{ top: 2 * TRACK_PADDING, bottom: 2 * TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="caption"
              weight="semibold"
              color={isSelected ? 'text' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={maxControlFontScale}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radius.button,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: space.xs / 2,
    borderRadius: radius.button - 2,
  },
  selected: { backgroundColor: colors.surfaceRaised },
});
