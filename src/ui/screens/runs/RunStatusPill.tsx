import type { Run } from '../../../api/generated';
import { Pill } from '../../components/Pill';
import { describeRunStatus } from './runStatus';

export function RunStatusPill({ run, label }: { run: Run; label: string }) {
  const { color, icon, isBusy } = describeRunStatus(run);
  return <Pill label={label} color={color} icon={icon} busy={isBusy} />;
}
