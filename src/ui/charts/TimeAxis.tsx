import { StyleSheet, View } from 'react-native';

import { Text } from '../components/Text';
import { useControlScale } from '../components/useControlScale';
import { maxControlFontScale } from '../theme';
import { dropOverlapping, type PlotScale } from './geometry';
import type { TimeTick } from './timeTicks';

interface Props {
  ticks: TimeTick[];
  scale: PlotScale;
}

const LABEL_WIDTH = 80;
const MIN_LABEL_SPACING = 36;
/** A label nearer to the left edge than this starts at the edge, since centering would clip it. */
const MIN_CENTERED_X = 14;

export function TimeAxis({ ticks, scale }: Props) {
  const spacing = MIN_LABEL_SPACING * useControlScale();
  const visibleTicks = dropOverlapping(ticks, scale, spacing);
  return visibleTicks.map(({ time, label }, index) => {
    const x = scale.toX(time);
    const isCentered = x >= MIN_CENTERED_X;
    // A label at the edge extends its full width toward the centered label on its right.
    const rightTick = visibleTicks[index - 1];
    if (!isCentered && rightTick && scale.toX(rightTick.time) < 1.5 * spacing) return null;
    return (
      <View key={time} style={[styles.label, { left: isCentered ? x - LABEL_WIDTH / 2 : 0 }]}>
        <Text
          variant="micro"
          weight="regular"
          color="textMuted"
          align={isCentered ? 'center' : 'left'}
          maxFontSizeMultiplier={maxControlFontScale}
          tabular
        >
          {label}
        </Text>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
});
