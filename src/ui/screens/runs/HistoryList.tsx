import { isSameDay } from 'date-fns/isSameDay';
import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Play from 'lucide-react-native/icons/play';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';

import { usePagedResource } from '../../../app/hooks/usePagedResource';
import type { RunFilter } from '../../../app/runs/applyRunToList';
import { filteredRunHistoryResource, runHistoryResource } from '../../../app/runs/runResources';
import { EmptyState } from '../../components/EmptyState';
import { ListView } from '../../components/ListView';
import { SkeletonCards } from '../../components/Skeleton';
import { space } from '../../theme';
import { getPagingProps } from '../getPagingProps';
import { HistoryRow } from './HistoryRow';
import { HistoryToolbar } from './HistoryToolbar';

interface Props {
  filter: RunFilter;
  onChangeFilter: (filter: RunFilter) => void;
  onOpenScripts: () => void;
}

export function HistoryList({ filter, onChangeFilter, onOpenScripts }: Props) {
  const isFiltered = filter.scriptId !== undefined || filter.state !== undefined;
  const history = usePagedResource(
    isFiltered ? filteredRunHistoryResource : runHistoryResource,
    filter,
  );
  const runs = history.data?.items;

  const empty = isFiltered ? (
    <EmptyState
      icons={[ListFilter, SquareTerminal, Check, History]}
      title="No matching runs"
      message="Nothing in the history fits these filters."
      action={{
        label: 'Clear filters',
        onPress: () => onChangeFilter({ machineId: filter.machineId }),
      }}
    />
  ) : (
    <EmptyState
      icons={[History, SquareTerminal, Check, Play]}
      title="No runs yet"
      message="Every run shows here with its result and output."
      action={{ label: 'Go to Scripts', onPress: onOpenScripts }}
    />
  );

  return (
    <>
      {(isFiltered || runs?.length !== 0) && (
        <HistoryToolbar filter={filter} onChange={onChangeFilter} />
      )}
      <ListView
        // A new filter starts at the top of its list.
        key={`${filter.scriptId}/${filter.state}`}
        items={runs}
        getKey={({ id }) => id}
        renderItem={(run, index) => {
          const previousRun = runs?.[index - 1];
          return (
            <HistoryRow
              run={run}
              isFirstOfDay={!previousRun || !isSameDay(previousRun.createdAt, run.createdAt)}
            />
          );
        }}
        {...getPagingProps(history)}
        skeleton={<SkeletonCards count={6} />}
        empty={empty}
        gap={space.sm}
      />
    </>
  );
}
