import Copy from 'lucide-react-native/icons/copy';
import Play from 'lucide-react-native/icons/play';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import { getListErrorMessage } from '../../../api/errorMessages';
import { favoritesResource } from '../../../app/favorites/favoritesResource';
import { useResource, useResourceStatus, useResourceValue } from '../../../app/hooks/useResource';
import { machinesResource } from '../../../app/machines/machinesResource';
import { EmptyState } from '../../components/EmptyState';
import { ListView } from '../../components/ListView';
import { SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { HomeTabProps } from '../../navigation/routes';
import { useShortcuts } from '../shortcuts/useShortcuts';
import { COLUMN_COUNT, FavoriteTile, TILE_GAP, TILE_HEIGHT } from './FavoriteTile';

function SkeletonGrid() {
  return (
    <View style={styles.skeleton}>
      {Array.from({ length: COLUMN_COUNT }, (_, index) => (
        <View key={index} aria-hidden={index > 0} style={styles.skeletonColumn}>
          <SkeletonCards count={3} height={TILE_HEIGHT} />
        </View>
      ))}
    </View>
  );
}

export function FavoritesScreen({ navigation }: HomeTabProps<'Favorites'>) {
  const { shortcuts, sheets } = useShortcuts();
  const { data: favorites, error, refresh } = useResource(favoritesResource, {});
  const machinesStatus = useResourceStatus(machinesResource, {});
  const machineIds = useResourceValue(machinesResource, {}, (machines) =>
    machines?.map(({ id }) => id),
  );
  const tiles = machineIds && favorites?.filter(({ machineId }) => machineIds.includes(machineId));

  return (
    <>
      <ListView
        items={tiles}
        errorMessage={getListErrorMessage(error ?? machinesStatus.error, tiles !== undefined)}
        columnCount={COLUMN_COUNT}
        gap={TILE_GAP}
        getKey={(favorite) => favorite.id}
        renderItem={(favorite) => <FavoriteTile favorite={favorite} shortcuts={shortcuts} />}
        onRefresh={() => Promise.all([refresh(), machinesStatus.refresh()])}
        skeleton={<SkeletonGrid />}
        footer={
          <Text variant="caption" color="textMuted" align="center">
            Tap to run, copy or connect. Hold to open.
          </Text>
        }
        empty={
          <EmptyState
            title="No favorites yet"
            message="Star a script, or an address or VNC link under Copy IP, to keep it one tap away."
            icons={[Star, Play, Copy, ScreenShare]}
            action={{ label: 'Go to Machines', onPress: () => navigation.navigate('Machines') }}
          />
        }
      />
      {sheets}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', gap: TILE_GAP },
  skeletonColumn: { flex: 1 },
});
