import { useMachineValue } from '../../../app/hooks/useMachine';
import { useScript } from '../../../app/scripts/useScript';
import { ScriptEditor } from '../../editors/script/ScriptEditor';
import { FavoriteStar } from '../favorites/FavoriteStar';
import { GuestScriptSheet } from './GuestScriptSheet';
import { SCRIPT_KINDS } from './scriptLabels';

interface Props {
  machineId: string;
  scriptId: string;
  onClose: () => void;
}

/** The editor for the owner, and a read-only summary for a guest. */
export function ScriptSheet({ machineId, scriptId, onClose }: Props) {
  const script = useScript(machineId, scriptId);
  const machine = useMachineValue(machineId, ({ name, kind, timeZone, role }) => ({
    name,
    kind,
    timeZone,
    role,
  }));
  if (!script || !machine) return null;

  const frame = {
    title: script.name,
    subtitle: `${SCRIPT_KINDS[script.kind].longLabel} on ${machine.name}`,
    actions: <FavoriteStar target={{ kind: 'script', machineId, scriptId }} name={script.name} />,
    onClose,
  };
  const Content = machine.role === 'owner' ? ScriptEditor : GuestScriptSheet;
  return <Content key={scriptId} script={script} machine={machine} frame={frame} />;
}
