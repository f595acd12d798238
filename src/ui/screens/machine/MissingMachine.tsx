import { useNavigation } from '@react-navigation/native';

import { getErrorMessage } from '../../../api/errorMessages';
import { useResource } from '../../../app/hooks/useResource';
import { machinesResource } from '../../../app/machines/machinesResource';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonCards } from '../../components/Skeleton';

function Placeholder() {
  const navigation = useNavigation();
  const { data: machines, error, refresh } = useResource(machinesResource, {});
  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refresh} />;
  if (!machines) return <SkeletonCards />;
  return (
    <EmptyState
      title="Machine not available"
      message="It was deleted, or is no longer shared with you."
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}

/** Shown for a machine that is not in the list, as when an old notification is tapped. */
export function MissingMachine() {
  return (
    <Screen header={<ScreenHeader title="Machine" />}>
      <Placeholder />
    </Screen>
  );
}
