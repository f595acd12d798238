import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { MachineKind } from '../../../api/generated';
import { listAvailableTriggers } from '../../../app/scripts/scriptDraft';
import { FieldError } from '../../components/FieldError';
import { LinkRow } from '../../components/rows/LinkRow';
import { RadioRow } from '../../components/rows/RadioRow';
import { Text } from '../../components/Text';
import { TRIGGERS } from '../../screens/scripts/scriptLabels';
import type { FieldProps } from './types';

interface Props extends FieldProps {
  machineKind: MachineKind;
  /** Shown under the closed row. */
  note: string | undefined;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  /** The trigger decides which other fields are validated. */
  onChoose: () => void;
}

export function TriggerField({
  control,
  machineKind,
  note,
  isOpen,
  onOpenChange,
  onChoose,
}: Props) {
  const { field, fieldState } = useController({ control, name: 'trigger' });

  return (
    <View>
      <LinkRow
        label="Trigger"
        value={TRIGGERS[field.value].label}
        expanded={isOpen}
        trailingIcon={isOpen ? ChevronDown : undefined}
        onPress={() => onOpenChange(!isOpen)}
      />
      {!isOpen && note !== undefined && (
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      )}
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
