import { createRelay } from '../../../dev/relay/createRelay';
import type { Run } from '../../../src/api/generated';
import { applyScriptEvent } from '../../../src/app/scripts/applyScriptEvent';

const relay = createRelay();
const storedScript = relay.scripts.add('machine');
const script = { ...storedScript };
const buildRun = (values?: Partial<Run>) => relay.runs.add(storedScript, values);

test('returns the same script for a run of another script', () => {
  const run = { ...buildRun(), scriptId: 'other' };

  expect(applyScriptEvent(script, { run })).toBe(script);
});

test('keeps a finished run when the response that queued it arrives late', () => {
  const lastRun = buildRun({ version: 3 });
  const run: Run = { ...lastRun, version: 1, state: 'queued' };

  expect(applyScriptEvent({ ...script, lastRun }, { run }).lastRun?.state).toBe('succeeded');
});

test('keeps the active run when an overlapping occurrence is skipped', () => {
  const lastRun = buildRun({ state: 'running' });
  const run = buildRun({ state: 'expired', endReason: 'skipped_overlap' });

  expect(applyScriptEvent({ ...script, lastRun }, { run }).lastRun).toBe(lastRun);
});

test('keeps the newest run when an older one is uploaded late', () => {
  const lastRun = buildRun();
  const run = buildRun({ createdAt: '2020-01-01T00:00:00Z' });

  expect(applyScriptEvent({ ...script, lastRun }, { run }).lastRun).toBe(lastRun);
});

test('keeps the acknowledgement when the response of a save arrives after it', () => {
  const acknowledged = { ...script, revision: 2, appliedRevision: 2 };

  const result = applyScriptEvent(acknowledged, {
    script: { ...acknowledged, appliedRevision: 1 },
  });

  expect(result.appliedRevision).toBe(2);
});

test('ignores the settings of an older revision', () => {
  const result = applyScriptEvent(
    { ...script, revision: 3 },
    { script: { ...script, revision: 2, enabled: false } },
  );

  expect(result).toMatchObject({ revision: 3, enabled: true });
});

test('drops the last run when the history is deleted', () => {
  const result = applyScriptEvent(
    { ...script, lastRun: buildRun() },
    { runsDeleted: { machineId: 'machine' } },
  );

  expect(result.lastRun).toBeNull();
});
