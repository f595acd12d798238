import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import type { Machine, Script } from '../../../api/generated';
import type { ScriptDraft } from '../../../app/scripts/scriptDraft';

export type ScriptMachine = Pick<Machine, 'name' | 'kind' | 'timeZone'>;

export interface ScriptSheetProps {
  /** The current script, which follows edits from other phones. */
  script: Script;
  machine: ScriptMachine;
  frame: { title: string; subtitle: string; actions: ReactNode; onClose: () => void };
}

export interface FieldProps {
  control: Control<ScriptDraft>;
}
