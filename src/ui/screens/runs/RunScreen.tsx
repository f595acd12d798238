import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/history';
import Play from 'lucide-react-native/icons/play';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Trash from 'lucide-react-native/icons/trash';

import { getErrorMessage } from '../../../api/errorMessages';
import { hasErrorCode, type ApiError } from '../../../api/errors';
import type { Run } from '../../../api/generated';
import { useMachineValue } from '../../../app/hooks/useMachine';
import { useNow } from '../../../app/hooks/useNow';
import { useResource } from '../../../app/hooks/useResource';
import { useSession } from '../../../app/hooks/useSession';
import { useUser } from '../../../app/hooks/useUser';
import { preloadRun } from '../../../app/runs/runActions';
import { runResource } from '../../../app/runs/runResources';
import { isRunActive } from '../../../app/runs/runState';
import { useScript } from '../../../app/scripts/useScript';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RaisedButton } from '../../components/RaisedButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonCards } from '../../components/Skeleton';
import { formatDay, joinDetails } from '../../format';
import type { StackScreenProps } from '../../navigation/routes';
import { useCopyText } from '../shortcuts/useCopyText';
import { describeRunSource } from './describeRun';
import { RecentRunsChart } from './RecentRunsChart';
import { RunOutput } from './RunOutput';
import { RunSummaryCard } from './RunSummaryCard';
import { StopButton } from './StopButton';
import { useRunScript } from './useRunScript';

export function RunScreen({ route, navigation }: StackScreenProps<'Run'>) {
  const { machineId, runId } = route.params;
  const session = useSession();
  const { data: run, error, refresh } = useResource(runResource, { machineId, runId });
  const machineName = useMachineValue(machineId, ({ name }) => name) ?? 'The computer';
  const script = useScript(machineId, run?.scriptId ?? null);
  const runScript = useRunScript();

  function showRun(nextRun: Run | undefined) {
    if (!nextRun) return;
    preloadRun(session, nextRun);
    navigation.setParams({ runId: nextRun.id });
  }

  if (!run) {
    return (
      <Screen header={<ScreenHeader title="Run" />} banner={<OfflineBanner />}>
        <RunPlaceholder error={error} onRetry={refresh} onBack={navigation.goBack} />
      </Screen>
    );
  }

  const runAgainButton = script && (
    <RaisedButton label="Run again" icon={Play} onPress={() => runScript(script).then(showRun)} />
  );
  return (
    <Screen
      header={<RunHeader run={run} machineName={machineName} />}
      banner={<OfflineBanner />}
      footer={isRunActive(run) ? <StopButton run={run} /> : runAgainButton}
      onRefresh={refresh}
    >
      <RunSummaryCard run={run} machineName={machineName} />
      <RunOutput run={run} />
      {run.scriptId !== null && (
        <RecentRunsChart
          machineId={machineId}
          scriptId={run.scriptId}
          selectedRunId={run.id}
          onSelect={showRun}
        />
      )}
    </Screen>
  );
}

function RunHeader({ run, machineName }: { run: Run; machineName: string }) {
  const user = useUser();
  const now = useNow();
  const copyText = useCopyText();
  return (
    <ScreenHeader
      title={run.scriptName}
      subtitle={joinDetails(
        formatDay(run.createdAt, now),
        describeRunSource(run, user?.id),
        machineName,
      )}
      actions={
        run.output !== '' && (
          <IconButton
            icon={Copy}
            accessibilityLabel="Copy output"
            onPress={() => copyText(run.output, 'Output')}
          />
        )
      }
    />
  );
}

interface PlaceholderProps {
  error: ApiError | undefined;
  onRetry: () => Promise<void>;
  onBack: () => void;
}

function RunPlaceholder({ error, onRetry, onBack }: PlaceholderProps) {
  if (!error) return <SkeletonCards count={2} height={132} />;
  if (!hasErrorCode(error, 'not_found'))
    return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
  return (
    <EmptyState
      icons={[History, SquareTerminal, Play, Trash]}
      title="This run is gone"
      message="It was deleted from the machine’s history."
      action={{ label: 'Go back', onPress: onBack }}
    />
  );
}
