import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Cpu from 'lucide-react-native/icons/cpu';
import Monitor from 'lucide-react-native/icons/monitor';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import { Icon } from './Icon';

export type TileIcons = readonly [LucideIcon, LucideIcon, LucideIcon, LucideIcon];

const DEFAULT_ICONS: TileIcons = [Monitor, Cpu, CalendarClock, ScreenShare];

const TILES = [
  { index: 0, face: 'accent', edge: 'accentEdge', content: 'textOnAccent' },
  { index: 1, face: 'surfaceRaised', edge: 'edge', content: 'text' },
  { index: 2, face: 'surfaceRaised', edge: 'edge', content: 'text' },
  { index: 3, face: 'utility', edge: 'utilityEdge', content: 'text' },
] as const;

/** The four raised tiles of the app icon, with the glyphs of the screen's subject. */
export function TileIllustration({
  icons = DEFAULT_ICONS,
  tileSize = 64,
}: {
  icons?: TileIcons;
  tileSize?: number;
}) {
  const gap = Math.round(tileSize / 8);
  const edgeHeight = gap / 2;
  return (
    <View
      aria-hidden
      style={[styles.grid, { width: 2 * tileSize + gap, columnGap: gap, rowGap: gap + edgeHeight }]}
    >
      {TILES.map(({ index, face, edge, content }) => (
        <View
          key={index}
          style={[
            styles.tile,
            {
              width: tileSize,
              height: tileSize,
              borderRadius: tileSize / 6,
              backgroundColor: colors[face],
              boxShadow: `0 ${edgeHeight}px 0 ${colors[edge]}`,
            },
          ]}
        >
          <Icon icon={icons[index]} color={content} size={tileSize * 0.44} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
