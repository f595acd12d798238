import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { getErrorMessage } from '../../../api/errorMessages';
import type { TestType } from '../../../api/generated';
import { useIs24Hour } from '../../../app/hooks/useIs24Hour';
import { useMachineValue } from '../../../app/hooks/useMachine';
import { useNow } from '../../../app/hooks/useNow';
import { usePagedResource } from '../../../app/hooks/usePagedResource';
import { isRunActive } from '../../../app/runs/runState';
import { testsResource } from '../../../app/tests/testResources';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/RowGroup';
import { LinkRow } from '../../components/rows/LinkRow';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonCards } from '../../components/Skeleton';
import { formatDayAndClock } from '../../format';
import { ActiveTestCard } from './ActiveTestCard';
import { summarizeTest } from './describeTest';
import { LastTestCard } from './LastTestCard';
import { TEST_TYPES } from './testLabels';
import { useTestLauncher } from './useTestLauncher';

/** The part of a Detail screen that starts a test and lists its reports. */
export function TestSection({ machineId, type }: { machineId: string; type: TestType }) {
  const tests = usePagedResource(testsResource, { machineId, type });
  const isOwner = useMachineValue(machineId, ({ role }) => role === 'owner');
  const { launchTest, showTest, testSheet } = useTestLauncher(machineId);
  const now = useNow();
  const is24Hour = useIs24Hour();

  const [lastTest, ...earlierTests] = tests.data?.items.filter((test) => !isRunActive(test)) ?? [];
  const error = tests.data ? tests.loadMoreError : tests.error;
  return (
    <>
      <SectionTitle title={TEST_TYPES[type].label} />
      <ActiveTestCard machineId={machineId} onPress={showTest} />
      {!tests.data && !error && <SkeletonCards count={1} />}
      {tests.data && (
        <LastTestCard
          type={type}
          test={lastTest}
          now={now}
          onStart={isOwner ? () => launchTest(type) : undefined}
          onShow={showTest}
        />
      )}
      {earlierTests.length > 0 && (
        <>
          <SectionTitle title="Earlier reports" />
          <RowGroup>
            {earlierTests.map((test) => (
              <LinkRow
                key={test.id}
                label={summarizeTest(test)}
                description={formatDayAndClock(test.at, now, is24Hour)}
                onPress={() => showTest(test)}
              />
            ))}
            {tests.data?.nextCursor && (
              <LinkRow label="Show more" trailingIcon={ChevronDown} onPress={tests.loadMore} />
            )}
          </RowGroup>
        </>
      )}
      {error && (
        <Banner
          rounded
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: 'Retry', onPress: tests.data ? tests.loadMore : tests.refresh }}
        />
      )}
      {testSheet}
    </>
  );
}
