import { createScriptFixture, WEEKDAY_SCHEDULE } from './createScriptFixture';
import { pressControl } from './pressControl';

/** Opens the editor of the fixture's script, which runs on weekdays at 02:30 by default. */
export async function openScriptEditor(
  fixture = createScriptFixture({ script: WEEKDAY_SCHEDULE }),
) {
  const app = await fixture.openTab('Scripts');
  await pressControl(/^Back up projects, /);
  return { ...app, script: fixture.script };
}
