import { View } from 'react-native';

import { useIs24Hour } from '../../../app/hooks/useIs24Hour';
import { useNow } from '../../../app/hooks/useNow';
import { Divider } from '../../components/Divider';
import { ValueRow } from '../../components/rows/ValueRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { ScriptSheetProps } from '../../editors/script/types';
import { formatDuration, formatTimeUntil } from '../../format';
import { describeSchedule } from './describeSchedule';

export function GuestScriptSheet({ script, frame }: ScriptSheetProps) {
  const is24Hour = useIs24Hour();
  const now = useNow();
  return (
    <Sheet {...frame}>
      <View>
        <ValueRow
          label="Trigger"
          value={script.enabled ? describeSchedule(script, is24Hour) : 'Turned off'}
        />
        <Divider />
        {script.nextRunAt !== null && (
          <>
            <ValueRow label="Next run" value={formatTimeUntil(script.nextRunAt, now)} />
            <Divider />
          </>
        )}
        <ValueRow label="Time limit" value={formatDuration(script.timeLimitSec)} />
      </View>
      <Text variant="caption" color="textMuted">
        Only the owner can change these settings.
      </Text>
    </Sheet>
  );
}
