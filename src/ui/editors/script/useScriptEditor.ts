import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { hasErrorCode } from '../../../api/errors';
import type { MachineKind, Script } from '../../../api/generated';
import { useSession } from '../../../app/hooks/useSession';
import { saveScriptSettings } from '../../../app/scripts/saveScriptSettings';
import {
  createDraftSchema,
  hasSameSettings,
  toDraft,
  toSettings,
  type ScriptDraft,
} from '../../../app/scripts/scriptDraft';
import { showSubmitError } from '../../forms/showSubmitError';

/** Holds the draft of `script` until it is saved. */
export function useScriptEditor(script: Script, machineKind: MachineKind, onSaved: () => void) {
  const session = useSession();
  // The stored settings that the user has seen.
  const [baseScript, setBaseScript] = useState(script);
  const form = useForm<ScriptDraft>({
    defaultValues: toDraft(script),
    resolver: zodResolver(createDraftSchema(machineKind)),
    mode: 'onChange',
  });
  const settings = useWatch({ control: form.control, compute: toSettings });
  const { errors, isSubmitting } = form.formState;

  const hasConflict = !hasSameSettings(script, baseScript) && !hasSameSettings(script, settings);
  const hasFieldError = Object.keys(errors).some((name) => name !== 'root');

  const saveDraft = form.handleSubmit(async (draft) => {
    try {
      const edit = { baseSettings: baseScript, settings: toSettings(draft) };
      await saveScriptSettings(session, script, edit);
      onSaved();
    } catch (error) {
      // A conflict has updated `script`, and `hasConflict` reports it.
      if (!hasErrorCode(error, 'revision_conflict')) showSubmitError(form, error);
    }
  });

  return {
    control: form.control,
    settings,
    hasChanges: !hasSameSettings(settings, baseScript),
    hasConflict,
    hasFieldError,
    isSaving: isSubmitting,
    saveErrorMessage: errors.root?.message,
    saveDraft,
    revalidateDraft: () => void form.trigger(),
    keepDraft: () => setBaseScript(script),
    loadStoredSettings: () => {
      setBaseScript(script);
      form.reset(toDraft(script));
    },
  };
}
