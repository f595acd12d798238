import { useSession } from '../../../app/hooks/useSession';
import { Screen } from '../../components/Screen';
import type { MachineTabProps } from '../../navigation/routes';
import { ReadingsAgeBanner } from '../readings/ReadingsAgeBanner';
import { ReadingsGate } from '../readings/ReadingsGate';
import { ActiveTestCard } from '../tests/ActiveTestCard';
import { useTestLauncher } from '../tests/useTestLauncher';
import { ActionButtons } from './ActionButtons';
import { TileGrid, TileGridSkeleton } from './TileGrid';

export function DashboardScreen({ route, navigation }: MachineTabProps<'Dashboard'>) {
  const { machineId } = route.params;
  const session = useSession();
  const { launchTest, showTest, testSheet } = useTestLauncher(machineId);

  return (
    <Screen onRefresh={() => session.refreshMachine(machineId)}>
      <ActionButtons
        machineId={machineId}
        launchTest={launchTest}
        onPhotoRequested={() => navigation.jumpTo('Photos', { machineId })}
      />
      <ReadingsGate machineId={machineId} skeleton={<TileGridSkeleton />}>
        <ActiveTestCard machineId={machineId} onPress={showTest} />
        <ReadingsAgeBanner machineId={machineId} />
        <TileGrid machineId={machineId} />
      </ReadingsGate>
      {testSheet}
    </Screen>
  );
}
