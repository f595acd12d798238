import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { TestReport } from '../../../api/generated';
import { isRunActive } from '../../../app/runs/runState';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { MISSING_VALUE } from '../../format';
import { maxControlFontScale, space } from '../../theme';
import { StatRow } from '../readings/StatRow';
import { describeTestState, getMainMeasurement, listTestStats } from './describeTest';
import { ProgressDial } from './ProgressDial';
import { TEST_TYPES } from './testLabels';

function describeUnit(test: TestReport): string {
  if (test.plannedDurationSec !== null) return `of ${test.plannedDurationSec} seconds`;
  const { label, quantity } = getMainMeasurement(test);
  return quantity ? `${quantity.unit} ${label.toLowerCase()}` : label;
}

function StatePill({ test }: { test: TestReport }) {
  const label = describeTestState(test);
  if (isRunActive(test)) return <Pill busy color="running" label={label} />;
  if (test.endedBy === 'overheated') {
    return <Pill icon={TriangleAlert} color="danger" label={label} />;
  }
  return <Pill icon={Check} color="success" label={label} />;
}

/** The dial and the measurements of a test that is in progress or has succeeded. */
export function TestProgress({ test }: { test: TestReport }) {
  const { quantity } = getMainMeasurement(test);
  return (
    <>
      <ProgressDial
        percent={test.endedBy === 'completed' ? 100 : test.progressPct}
        color={TEST_TYPES[test.type].color}
        accessibilityLabel={describeTestState(test)}
      >
        <Text variant="display" maxFontSizeMultiplier={maxControlFontScale} tabular>
          {quantity?.value ?? MISSING_VALUE}
        </Text>
        <Text
          color="textMuted"
          maxFontSizeMultiplier={maxControlFontScale}
          style={{ marginTop: -space.xs, marginBottom: space.sm }}
        >
          {describeUnit(test)}
        </Text>
        <StatePill test={test} />
      </ProgressDial>
      <Card tone="inset" style={{ marginTop: space.sm }}>
        <StatRow stats={listTestStats(test)} align="center" />
      </Card>
    </>
  );
}
