import type { Run } from '../../../api/generated';
import { Card } from '../../components/Card';
import { CodeBlock } from '../../components/CodeBlock';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';

function explainMissingOutput(run: Run): string {
  if (run.outputHidden) return 'You can only see the output of runs that you started.';
  return run.state === 'running' ? 'Nothing printed yet.' : 'The script printed nothing.';
}

function describeExtent(run: Run): string | undefined {
  if (run.outputTruncated) return 'First 2 KB';
  return run.state === 'running' && !run.outputHidden ? 'Live' : undefined;
}

/** Absent for a run that has not started, unless the agent reported why it could not. */
export function RunOutput({ run }: { run: Run }) {
  const hasOutput = run.output.trim() !== '';
  if (!hasOutput && run.startedAt === null) return null;
  return (
    <>
      <SectionTitle title="Output" detail={describeExtent(run)} />
      {hasOutput ? (
        <CodeBlock text={run.output} />
      ) : (
        <Card>
          <Text color="textMuted">{explainMissingOutput(run)}</Text>
        </Card>
      )}
      {run.outputTruncated && (
        <Text variant="caption" color="textMuted">
          The script printed more. Only the first 2 KB are kept.
        </Text>
      )}
    </>
  );
}
