import { useState, type ReactNode } from 'react';

import type { StartTestRequest, TestReport, TestType } from '../../../api/generated';
import { useSession } from '../../../app/hooks/useSession';
import { getActiveTest, queueTest } from '../../../app/tests/testActions';
import { useErrorToast } from '../../components/useErrorToast';
import { StressTestSheet } from './StressTestSheet';
import { TestSheet } from './TestSheet';

export interface TestLauncher {
  /** Starts a test, after confirmation for a stress test, or shows the one already running. */
  launchTest(type: TestType): Promise<void>;
  showTest(test: TestReport): void;
  /** The open sheet, for the screen to render. */
  testSheet: ReactNode;
}

export function useTestLauncher(machineId: string): TestLauncher {
  const session = useSession();
  const runWithErrorToast = useErrorToast();
  const [content, setContent] = useState<TestReport | 'stressConfirmation' | null>(null);
  const closeSheet = () => setContent(null);

  function startTest(request: StartTestRequest) {
    return runWithErrorToast(async () => setContent(await queueTest(session, machineId, request)));
  }

  async function launchTest(type: TestType) {
    const activeTest = getActiveTest(session, machineId);
    if (activeTest?.type === type) setContent(activeTest);
    else if (type === 'stress') setContent('stressConfirmation');
    else await startTest({ type });
  }

  const testSheet =
    content === 'stressConfirmation' ? (
      <StressTestSheet
        machineId={machineId}
        onConfirm={(durationSec) => startTest({ type: 'stress', durationSec })}
        onClose={closeSheet}
      />
    ) : (
      content && (
        <TestSheet
          initialTest={content}
          onRunAgain={() => launchTest(content.type)}
          onClose={closeSheet}
        />
      )
    );

  return { launchTest, showTest: setContent, testSheet };
}
