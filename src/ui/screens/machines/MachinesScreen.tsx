import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { getListErrorMessage } from '../../../api/errorMessages';
import { useResourceStatus, useResourceValue } from '../../../app/hooks/useResource';
import { listMachineIds } from '../../../app/machines/listMachineIds';
import { machinesResource } from '../../../app/machines/machinesResource';
import { EmptyState } from '../../components/EmptyState';
import { ListView } from '../../components/ListView';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonCards } from '../../components/Skeleton';
import type { HomeTabProps } from '../../navigation/routes';
import { useShortcuts } from '../shortcuts/useShortcuts';
import { MachineCard } from './MachineCard';
import { NoSearchResults, SearchField } from './SearchField';

/** Search appears when there are more machines than this. */
const SEARCH_THRESHOLD = 8;

type Row = { type: 'section'; key: string } | { type: 'machine'; key: string };

function buildSection(title: string, machineIds: string[]): Row[] {
  if (machineIds.length === 0) return [];
  const machineRows = machineIds.map((id): Row => ({ type: 'machine', key: id }));
  return [{ type: 'section', key: title }, ...machineRows];
}

export function MachinesScreen({ navigation }: HomeTabProps<'Machines'>) {
  const [searchText, setSearchText] = useState('');
  const { shortcuts, sheets } = useShortcuts();
  const { error, refresh } = useResourceStatus(machinesResource, {});

  // The list holds only ids and each card reads its own machine, so a snapshot renders one card.
  const machineCount = useResourceValue(machinesResource, {}, (machines) => machines?.length);
  const isSearchable = machineCount !== undefined && machineCount > SEARCH_THRESHOLD;
  const query = isSearchable ? searchText : '';
  const ownedIds = useResourceValue(machinesResource, {}, (machines = []) =>
    listMachineIds(machines, 'owner', query),
  );
  const sharedIds = useResourceValue(machinesResource, {}, (machines = []) =>
    listMachineIds(machines, 'guest', query),
  );
  const rows = [
    ...buildSection('My machines', ownedIds),
    ...buildSection('Shared with me', sharedIds),
  ];

  return (
    <>
      {isSearchable && <SearchField value={searchText} onChange={setSearchText} />}
      <ListView
        items={machineCount === undefined ? undefined : rows}
        errorMessage={getListErrorMessage(error, machineCount !== undefined)}
        getKey={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={(row) =>
          row.type === 'section' ? (
            <SectionTitle title={row.key} />
          ) : (
            <MachineCard machineId={row.key} shortcuts={shortcuts} />
          )
        }
        onRefresh={refresh}
        skeleton={<SkeletonCards count={3} height={172} />}
        empty={
          isSearchable ? (
            <NoSearchResults query={query} onClear={() => setSearchText('')} />
          ) : (
            <EmptyState
              title="No machines yet"
              message="Turn on cloud listing in the computer agent's Settings"
              action={{ label: 'Pair', icon: Plus, onPress: () => navigation.navigate('Pair') }}
            />
          )
        }
      />
      {sheets}
    </>
  );
}
