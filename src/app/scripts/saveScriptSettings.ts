import { hasErrorCode } from '../../api/errors';
import { getScript, updateScript, type Script, type ScriptSettings } from '../../api/generated';
import type { Session } from '../session';
import { hasSameSettings } from './scriptDraft';

/** Rejects with revision_conflict when the server holds another revision than `script.revision`. */
export async function saveScriptSettings(
  session: Session,
  script: Script,
  settings: ScriptSettings,
): Promise<void> {
  const request = { client: session.client, path: { id: script.id } };
  try {
    const { data } = await updateScript({
      ...request,
      body: { ...settings, revision: script.revision },
    });
    session.publish({ script: data });
  } catch (error) {
    if (!hasErrorCode(error, 'revision_conflict', 'timeout')) throw error;
    // The stored script tells another phone's edit from this phone's own write whose response was lost.
    const { data: storedScript } = await getScript(request);
    session.publish({ script: storedScript });
    if (!hasSameSettings(storedScript, settings)) throw error;
  }
}
