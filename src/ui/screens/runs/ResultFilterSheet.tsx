import { View } from 'react-native';

import type { RunState } from '../../../api/generated';
import { RadioRow } from '../../components/rows/RadioRow';
import { Sheet } from '../../components/Sheet';

const RESULT_OPTIONS: { state: RunState | undefined; label: string; description?: string }[] = [
  { state: undefined, label: 'Any result' },
  { state: 'succeeded', label: 'Succeeded', description: 'Finished with exit code 0' },
  { state: 'failed', label: 'Failed', description: 'Errors, time limits and stopped runs' },
  { state: 'expired', label: 'Did not run', description: 'Missed, skipped or expired' },
];

export function getResultLabel(state: RunState | undefined): string {
  return RESULT_OPTIONS.find((option) => option.state === state)?.label ?? '';
}

interface Props {
  state: RunState | undefined;
  onSelect: (state: RunState | undefined) => void;
  onClose: () => void;
}

export function ResultFilterSheet({ state, onSelect, onClose }: Props) {
  return (
    <Sheet title="Filter by result" onClose={onClose}>
      <View role="radiogroup">
        {RESULT_OPTIONS.map((option) => (
          <RadioRow
            key={option.label}
            label={option.label}
            description={option.description}
            selected={option.state === state}
            onPress={() => onSelect(option.state)}
          />
        ))}
      </View>
    </Sheet>
  );
}
