import { useState } from 'react';

import type { RunFilter } from '../../../app/runs/applyRunToList';
import { Screen } from '../../components/Screen';
import type { MachineTabProps } from '../../navigation/routes';
import { NoViewPermission } from '../machine/NoViewPermission';
import { useCanListScripts } from '../scripts/useCanListScripts';
import { HistoryList } from './HistoryList';

export function HistoryTab({ route, navigation }: MachineTabProps<'History'>) {
  const { machineId } = route.params;
  const [{ scriptId, state }, setFilter] = useState<RunFilter>({ machineId });
  if (!useCanListScripts(machineId)) {
    return (
      <Screen>
        <NoViewPermission machineId={machineId} subject="history" />
      </Screen>
    );
  }

  return (
    <HistoryList
      filter={{ machineId, scriptId, state }}
      onChangeFilter={setFilter}
      onOpenScripts={() => navigation.navigate('Scripts', { machineId })}
    />
  );
}
