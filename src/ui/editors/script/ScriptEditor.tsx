import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { useIsOffline } from '../../../app/hooks/useConnection';
import { useIs24Hour } from '../../../app/hooks/useIs24Hour';
import { useIsMachineOnline } from '../../../app/hooks/useMachine';
import { usesThreshold } from '../../../app/scripts/scriptDraft';
import { Banner } from '../../components/Banner';
import { Divider } from '../../components/Divider';
import { useFeedback } from '../../components/feedback';
import { RaisedButton } from '../../components/RaisedButton';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { Sheet } from '../../components/Sheet';
import { FormError } from '../../forms/FormError';
import { describeSchedule } from '../../screens/scripts/describeSchedule';
import { TRIGGERS } from '../../screens/scripts/scriptLabels';
import { AdvancedSection } from './AdvancedSection';
import { ConflictNotice } from './ConflictNotice';
import { NextRuns } from './NextRuns';
import { ThresholdField } from './ThresholdField';
import { TimeField } from './TimeField';
import { TriggerField } from './TriggerField';
import type { ScriptSheetProps } from './types';
import { useScriptEditor } from './useScriptEditor';
import { WeekdaysField } from './WeekdaysField';

export function ScriptEditor({ script, machine, frame }: ScriptSheetProps) {
  const { showToast } = useFeedback();
  const isMachineOnline = useIsMachineOnline(script.machineId);
  const isPhoneOffline = useIsOffline();
  const is24Hour = useIs24Hour();
  const [openSection, setOpenSection] = useState<'trigger' | 'advanced' | null>(null);
  const editor = useScriptEditor(script, machine.kind, () => {
    showToast(isMachineOnline ? 'Saved' : `Saved. It applies when ${machine.name} is back online.`);
    frame.onClose();
  });
  const { control, settings } = editor;

  // An open section takes the place of the schedule, so that it fits on a small screen. An error stays visible.
  const showsTriggerFields =
    openSection === null || (openSection === 'advanced' && editor.hasFieldError);
  const scheduleNote = showsTriggerFields ? undefined : describeSchedule(settings, is24Hour);

  const footer = (
    <>
      {editor.hasConflict && (
        <ConflictNotice
          script={script}
          onKeepDraft={editor.keepDraft}
          onLoadStored={editor.loadStoredSettings}
        />
      )}
      <FormError message={editor.saveErrorMessage} />
      <RaisedButton
        label="Save"
        busy={editor.isSaving}
        disabled={editor.hasConflict || editor.hasFieldError}
        onPress={editor.saveDraft}
      />
    </>
  );

  return (
    <Sheet {...frame} hasUnsavedChanges={editor.hasChanges} footer={footer}>
      {!isMachineOnline && !isPhoneOffline && (
        <Banner
          rounded
          icon={CloudOff}
          message={`${machine.name} is offline. Changes apply when it is back.`}
        />
      )}
      <View>
        <Controller
          control={control}
          name="enabled"
          render={({ field }) => (
            <SwitchRow
              label="Enabled"
              description={field.value ? undefined : 'You can still run it by hand'}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Divider />
        <TriggerField
          control={control}
          machineKind={machine.kind}
          note={settings.trigger === 'time' ? scheduleNote : TRIGGERS[settings.trigger].explanation}
          isOpen={openSection === 'trigger'}
          onOpenChange={(isOpen) => setOpenSection(isOpen ? 'trigger' : null)}
          onChoose={editor.revalidateDraft}
        />
      </View>
      {showsTriggerFields && settings.trigger === 'time' && (
        <>
          <TimeField control={control} machine={machine} />
          <WeekdaysField control={control} />
          <NextRuns settings={settings} machine={machine} />
        </>
      )}
      {showsTriggerFields && usesThreshold(settings.trigger) && (
        <ThresholdField control={control} trigger={settings.trigger} />
      )}
      {openSection !== 'trigger' && (
        <AdvancedSection
          control={control}
          settings={settings}
          isOpen={openSection === 'advanced'}
          onOpenChange={(isOpen) => setOpenSection(isOpen ? 'advanced' : null)}
        />
      )}
    </Sheet>
  );
}
