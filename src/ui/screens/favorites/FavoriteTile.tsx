import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Favorite, Machine } from '../../../api/generated';
import { useIsOffline } from '../../../app/hooks/useConnection';
import { useMachine } from '../../../app/hooks/useMachine';
import { useNow } from '../../../app/hooks/useNow';
import { isRunActive } from '../../../app/runs/runState';
import { Icon } from '../../components/Icon';
import { RaisedSurface } from '../../components/RaisedSurface';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useBusyAction } from '../../components/useBusyAction';
import { useControlScale } from '../../components/useControlScale';
import { colors, maxControlFontScale, screenMargin, space, type ColorName } from '../../theme';
import { useRunScript } from '../runs/useRunScript';
import type { Shortcuts } from '../shortcuts/useShortcuts';
import { describeFavorite, type TileState } from './describeFavorite';

export const COLUMN_COUNT = 2;
export const TILE_GAP = space.md;
export const TILE_HEIGHT = 116;

/** RaisedSurface sizes itself around its content, so the content needs an explicit size. */
function useTileSize() {
  const gridWidth = useWindowDimensions().width - 2 * screenMargin;
  const width = (gridWidth - (COLUMN_COUNT - 1) * TILE_GAP) / COLUMN_COUNT;
  return { width, height: TILE_HEIGHT * useControlScale() };
}

type Palette = Record<'face' | 'edge' | 'title' | 'detail', ColorName>;

const ON_LIGHT_FACE = { title: 'textOnAccent', detail: 'textOnAccent' } as const;

const PALETTES: Record<TileState, Palette> = {
  idle: { face: 'surfaceRaised', edge: 'edge', title: 'text', detail: 'textMuted' },
  unknown: { face: 'surface', edge: 'edge', title: 'textMuted', detail: 'textMuted' },
  vnc: { face: 'utility', edge: 'utilityEdge', title: 'text', detail: 'text' },
  queued: { face: 'accent', edge: 'accentEdge', ...ON_LIGHT_FACE },
  running: { face: 'running', edge: 'runningEdge', ...ON_LIGHT_FACE },
  succeeded: { face: 'success', edge: 'successEdge', ...ON_LIGHT_FACE },
  failed: { face: 'danger', edge: 'dangerEdge', ...ON_LIGHT_FACE },
};

interface Props {
  favorite: Favorite;
  shortcuts: Shortcuts;
}

/** A tap acts on the favorite and a long press opens it. */
export function FavoriteTile(props: Props) {
  const machine = useMachine(props.favorite.machineId);
  // The key keeps a recycled cell from inheriting another favorite's busy state.
  return machine ? <Tile key={props.favorite.id} {...props} machine={machine} /> : null;
}

function Tile({ favorite, machine, shortcuts }: Props & { machine: Machine }) {
  const navigation = useNavigation();
  const runScript = useRunScript();
  const size = useTileSize();
  const isPhoneOffline = useIsOffline();
  const now = useNow();
  const { kind, machineId, script } = favorite;

  const { isBusy, invokeAction } = useBusyAction(() => {
    if (kind === 'wan_ip' || kind === 'lan_ip') return shortcuts.copyAddress(machine, kind);
    if (!script) return shortcuts.openVnc(machine);
    return script.lastRun && isRunActive(script.lastRun) ? openFavorite() : runScript(script);
  });

  function openFavorite() {
    if (!script) shortcuts.showAddresses(machine);
    else if (script.lastRun) navigation.navigate('Run', { machineId, runId: script.lastRun.id });
    else navigation.navigate('Machine', { machineId, screen: 'Scripts' });
  }

  const context = { machine, isPhoneOffline, now };
  const { state, icon, title, status } = describeFavorite(favorite, context);
  const palette = PALETTES[state];
  const detailProps = {
    variant: 'caption',
    color: palette.detail,
    numberOfLines: 1,
    maxFontSizeMultiplier: maxControlFontScale,
  } as const;

  return (
    <RaisedSurface
      accessibilityLabel={`${title}, ${machine.name}, ${status}`}
      faceColor={colors[palette.face]}
      edgeColor={colors[palette.edge]}
      {...size}
      busy={isBusy}
      onPress={invokeAction}
      onLongPress={openFavorite}
    >
      <View style={[styles.content, size]}>
        <View style={styles.header}>
          {isBusy || state === 'running' ? (
            <Spinner color={palette.title} size={20} />
          ) : (
            <Icon icon={icon} color={state === 'idle' ? 'accent' : palette.title} />
          )}
          <Text {...detailProps} weight="medium" style={styles.machineName}>
            {machine.name}
          </Text>
        </View>
        <View>
          <Text
            variant="subheading"
            weight="bold"
            color={palette.title}
            numberOfLines={2}
            maxFontSizeMultiplier={maxControlFontScale}
          >
            {title}
          </Text>
          <Text
            {...detailProps}
            tabular
            adjustsFontSizeToFit
            minimumFontScale={1 / maxControlFontScale}
            ellipsizeMode="middle"
          >
            {status}
          </Text>
        </View>
      </View>
    </RaisedSurface>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-between', padding: space.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  machineName: { flex: 1, textAlign: 'right' },
});
