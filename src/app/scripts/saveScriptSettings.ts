import { hasErrorCode } from '../../api/errors';
import { getScript, updateScript, type Script, type ScriptSettings } from '../../api/generated';
import type { Session } from '../session';
import { hasSameSettings } from './scriptDraft';

interface SettingsEdit {
  /** The stored settings that the user saw. */
  baseSettings: ScriptSettings;
  settings: ScriptSettings;
}

/** Rejects with revision_conflict when the server holds neither `baseSettings` nor `settings`. */
export async function saveScriptSettings(
  session: Session,
  script: Script,
  edit: SettingsEdit,
): Promise<void> {
  const { baseSettings, settings } = edit;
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
    if (hasSameSettings(storedScript, settings)) return;
    // Another phone changed the settings and restored them, so only the revision differs.
    const isReverted =
      storedScript.revision > script.revision && hasSameSettings(storedScript, baseSettings);
    if (!isReverted) throw error;
    await saveScriptSettings(session, storedScript, edit);
  }
}
