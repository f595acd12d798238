import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Controller, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { ScriptSettings } from '../../../api/generated';
import { zMissedRunPolicy } from '../../../api/generated/zod.gen';
import { Chip } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { FieldError } from '../../components/FieldError';
import { LinkRow } from '../../components/rows/LinkRow';
import { RadioRow } from '../../components/rows/RadioRow';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { SectionTitle } from '../../components/SectionTitle';
import { formatDuration } from '../../format';
import { describeAdvancedSettings } from '../../screens/scripts/describeSchedule';
import { MISSED_RUN_POLICIES } from '../../screens/scripts/scriptLabels';
import { space } from '../../theme';
import type { FieldProps } from './types';

const TIME_LIMITS_SEC = [
  ...[1, 5, 15, 30].map((minuteCount) => minuteCount * secondsInMinute),
  ...[1, 4, 12, 24].map((hourCount) => hourCount * secondsInHour),
];

interface Props extends FieldProps {
  settings: ScriptSettings;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

export function AdvancedSection({ control, settings, isOpen, onOpenChange }: Props) {
  return (
    <View>
      <Divider />
      <LinkRow
        label="Advanced"
        value={describeAdvancedSettings(settings)}
        expanded={isOpen}
        trailingIcon={isOpen ? ChevronDown : undefined}
        onPress={() => onOpenChange(!isOpen)}
      />
      {isOpen && (
        <View style={styles.fields}>
          {settings.trigger === 'time' && <MissedRunPolicyField control={control} />}
          <TimeLimitField control={control} />
          <Controller
            control={control}
            name="confirmBeforeRun"
            render={({ field }) => (
              <SwitchRow
                label="Ask before running"
                description="Confirm each time someone taps Run"
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </View>
      )}
    </View>
  );
}

function MissedRunPolicyField({ control }: FieldProps) {
  const { field } = useController({ control, name: 'missedRunPolicy' });
  return (
    <View role="radiogroup" accessibilityLabel="Missed runs">
      <SectionTitle title="If the computer is asleep or off" />
      {zMissedRunPolicy.options.map((policy) => (
        <RadioRow
          key={policy}
          label={MISSED_RUN_POLICIES[policy].label}
          description={MISSED_RUN_POLICIES[policy].explanation}
          selected={policy === field.value}
          onPress={() => field.onChange(policy)}
        />
      ))}
    </View>
  );
}

function TimeLimitField({ control }: FieldProps) {
  const { field, fieldState } = useController({ control, name: 'timeLimitSec' });
  // The API accepts any number of seconds, so the stored limit may not be one of the presets.
  const [limitsSec] = useState(() =>
    [...new Set([...TIME_LIMITS_SEC, field.value])].sort((first, second) => first - second),
  );
  return (
    <View style={styles.fields}>
      <SectionTitle title="Time limit" detail="Ends a run that takes longer" />
      <View style={styles.chips}>
        {limitsSec.map((limitSec) => (
          <Chip
            key={limitSec}
            label={formatDuration(limitSec)}
            selected={limitSec === field.value}
            onPress={() => field.onChange(limitSec)}
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.md },
});
