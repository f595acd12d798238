import { hasErrorCode } from '../../api/errors';
import { startTest, stopTest, type StartTestRequest, type TestReport } from '../../api/generated';
import type { Session } from '../session';
import { latestTestResource, selectActiveTest } from './testResources';

export function getActiveTest(session: Session, machineId: string): TestReport | null {
  const { store } = session.getResource(latestTestResource, { machineId });
  return selectActiveTest(store.getState().data);
}

export async function queueTest(
  session: Session,
  machineId: string,
  body: StartTestRequest,
): Promise<TestReport> {
  try {
    const actionKey = `test:${machineId}:${body.type}:${body.durationSec}`;
    const { data: test } = await session.sendOnce(actionKey, (headers) =>
      startTest({ client: session.client, headers, path: { id: machineId }, body }),
    );
    session.publish({ test });
    return test;
  } catch (error) {
    // The event of the conflicting test may have been missed.
    if (hasErrorCode(error, 'test_already_running')) {
      void session.getResource(latestTestResource, { machineId }).refresh();
    }
    throw error;
  }
}

export async function requestTestStop(session: Session, testId: string): Promise<void> {
  const { data: test } = await stopTest({ client: session.client, path: { id: testId } });
  session.publish({ test });
}
