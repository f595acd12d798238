import Flame from 'lucide-react-native/icons/flame';
import { useState } from 'react';

import { useMachineValue } from '../../../app/hooks/useMachine';
import { Card } from '../../components/Card';
import { RaisedButton } from '../../components/RaisedButton';
import { SliderRow } from '../../components/rows/SliderRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { formatQuantity } from '../../format';
import { space } from '../../theme';
import { toSeconds } from './describeTest';

interface Props {
  machineId: string;
  onConfirm: (durationSec: number) => Promise<void>;
  onClose: () => void;
}

const DEFAULT_DURATION_SEC = 60;
const MAX_DURATION_SEC = 300;
const DURATION_STEP_SEC = 10;

/** Asks for confirmation and a duration before a stress test. */
export function StressTestSheet({ machineId, onConfirm, onClose }: Props) {
  const machineName = useMachineValue(machineId, ({ name }) => name);
  const [durationSec, setDurationSec] = useState(DEFAULT_DURATION_SEC);
  return (
    <Sheet
      title="Start a stress test?"
      subtitle={machineName}
      onClose={onClose}
      footer={
        <RaisedButton
          label="Start stress test"
          icon={Flame}
          onPress={() => onConfirm(durationSec)}
        />
      }
    >
      <Text color="textMuted">
        All cores run at 100%, so the computer gets slow, warm and loud. You can stop at any time,
        and the test ends by itself at a critical temperature.
      </Text>
      <Card tone="inset" style={{ paddingVertical: space.xs }}>
        <SliderRow
          label="Duration"
          value={durationSec}
          min={DURATION_STEP_SEC}
          max={MAX_DURATION_SEC}
          step={DURATION_STEP_SEC}
          formatValue={(seconds) => formatQuantity(toSeconds(seconds))}
          onChange={setDurationSec}
        />
      </Card>
    </Sheet>
  );
}
