import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { MachineKind } from '../../../api/generated';
import { listAvailableTriggers } from '../../../app/scripts/scriptDraft';
import { FieldError } from '../../components/FieldError';
import { LinkRow } from '../../components/rows/LinkRow';
import { RadioRow } from '../../components/rows/RadioRow';
import { TRIGGERS } from '../../screens/scripts/scriptLabels';
import type { FieldProps } from './types';

interface Props extends FieldProps {
  machineKind: MachineKind;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  /** The trigger decides which other fields are validated. */
  onChoose: () => void;
}

export function TriggerField({ control, machineKind, isOpen, onOpenChange, onChoose }: Props) {
  const { field, fieldState } = useController({ control, name: 'trigger' });
  const { label, explanation } = TRIGGERS[field.value];

  return (
    <View>
      <LinkRow
        label="Trigger"
        value={label}
        description={isOpen || field.value === 'time' ? undefined : explanation}
        expanded={isOpen}
        trailingIcon={isOpen ? ChevronDown : undefined}
        onPress={() => onOpenChange(!isOpen)}
      />
      <FieldError message={fieldState.error?.message} />
      {isOpen && (
        <View role="radiogroup" accessibilityLabel="Triggers">
          {listAvailableTriggers(machineKind).map((trigger) => (
            <RadioRow
              key={trigger}
              icon={TRIGGERS[trigger].icon}
              label={TRIGGERS[trigger].label}
              description={TRIGGERS[trigger].explanation}
              selected={trigger === field.value}
              onPress={() => {
                field.onChange(trigger);
                onChoose();
                onOpenChange(false);
              }}
            />
          ))}
        </View>
      )}
    </View>
  );
}
