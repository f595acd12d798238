import ListFilter from 'lucide-react-native/icons/list-filter';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMachineValue } from '../../../app/hooks/useMachine';
import { useSession } from '../../../app/hooks/useSession';
import type { RunFilter } from '../../../app/runs/applyRunToList';
import { deleteRunHistory } from '../../../app/runs/runActions';
import { useScript } from '../../../app/scripts/useScript';
import { Chip } from '../../components/Chip';
import { useFeedback } from '../../components/feedback';
import { IconButton } from '../../components/IconButton';
import { useErrorToast } from '../../components/useErrorToast';
import { screenMargin, space, touchTarget } from '../../theme';
import { getResultLabel, ResultFilterSheet } from './ResultFilterSheet';
import { ScriptFilterSheet } from './ScriptFilterSheet';

interface Props {
  filter: RunFilter;
  onChange: (filter: RunFilter) => void;
}

export function HistoryToolbar({ filter, onChange }: Props) {
  const { machineId, scriptId, state } = filter;
  const [openSheet, setOpenSheet] = useState<'script' | 'result' | null>(null);
  const script = useScript(machineId, scriptId ?? null);
  const scriptLabel = scriptId === undefined ? 'All scripts' : (script?.name ?? 'Removed script');
  const resultLabel = getResultLabel(state);
  const closeSheet = () => setOpenSheet(null);

  function changeFilter(changes: Partial<RunFilter>) {
    closeSheet();
    onChange({ ...filter, ...changes });
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.chips}>
        <Chip
          icon={SquareTerminal}
          label={scriptLabel}
          accessibilityLabel={`Filter by script, ${scriptLabel}`}
          selected={scriptId !== undefined}
          onPress={() => setOpenSheet('script')}
        />
        <View>
          <Chip
            icon={ListFilter}
            label={resultLabel}
            accessibilityLabel={`Filter by result, ${resultLabel}`}
            selected={state !== undefined}
            onPress={() => setOpenSheet('result')}
          />
        </View>
      </View>
      <DeleteHistoryButton machineId={machineId} />
      {openSheet === 'script' && (
        <ScriptFilterSheet
          machineId={machineId}
          scriptId={scriptId}
          onSelect={(id) => changeFilter({ scriptId: id })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'result' && (
        <ResultFilterSheet
          state={state}
          onSelect={(nextState) => changeFilter({ state: nextState })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

function DeleteHistoryButton({ machineId }: { machineId: string }) {
  const session = useSession();
  const { confirm, showToast } = useFeedback();
  const runWithErrorToast = useErrorToast();
  const machine = useMachineValue(machineId, ({ name, role }) => ({ name, role }));
  if (machine?.role !== 'owner') return null;

  const deleteHistory = async () => {
    const isConfirmed = await confirm({
      title: `Delete the history of ${machine.name}?`,
      message:
        'Every finished run of every script is deleted, with its output. This cannot be undone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await runWithErrorToast(async () => {
      await deleteRunHistory(session, machineId);
      showToast('History deleted');
    });
  };

  return (
    <IconButton
      icon={Trash}
      accessibilityLabel="Delete history"
      color="textMuted"
      onPress={deleteHistory}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTarget,
    marginTop: space.xs,
    paddingLeft: screenMargin,
    paddingRight: space.xs,
  },
  chips: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: space.sm,
  },
});
