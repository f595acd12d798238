import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { colors, radius, touchTarget } from '../theme';
import { dropOverlapping, type PlotScale } from './geometry';

export interface ChartMarker {
  runId: string;
  time: number;
  label: string;
  accessibilityLabel: string;
  hasFailed: boolean;
}

interface Props {
  markers: ChartMarker[];
  scale: PlotScale;
  onPress: (marker: ChartMarker) => void;
}

const MARKER_SIZE = 16;
const TARGET_WIDTH = 24;

export function getMarkerAppearance({ hasFailed }: ChartMarker) {
  return hasFailed
    ? ({ icon: X, color: 'danger' } as const)
    : ({ icon: Play, color: 'accent' } as const);
}

/** Buttons on the baseline. Where runs crowd, failed ones win; a drag reaches the others. */
export function RunMarkers({ markers, scale, onPress }: Props) {
  const failedFirst = [...markers].sort((a, b) => Number(b.hasFailed) - Number(a.hasFailed));
  return dropOverlapping(failedFirst, scale, TARGET_WIDTH).map((marker) => {
    const { icon, color } = getMarkerAppearance(marker);
    const position = {
      left: scale.toX(marker.time) - TARGET_WIDTH / 2,
      top: scale.toY(0) - touchTarget / 2,
    };
    return (
      <Touchable
        key={marker.runId}
        accessibilityLabel={marker.accessibilityLabel}
        onPress={() => onPress(marker)}
        style={[styles.target, position]}
      >
        <View style={[styles.marker, { borderColor: colors[color] }]}>
          <Icon icon={icon} color={color} size={marker.hasFailed ? 10 : 7} filled />
        </View>
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TARGET_WIDTH,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
});
