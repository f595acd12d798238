import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useState } from 'react';

import { SegmentedTabBar } from '../../components/SegmentedTabBar';
import type { MachineTabProps } from '../../navigation/routes';
import { NoViewPermission } from './NoViewPermission';
import { SCRIPT_FILTER_NAMES, ScriptList } from './ScriptList';
import { ScriptSheet } from './ScriptSheet';
import { useCanListScripts } from './useCanListScripts';

const FilterTab = createMaterialTopTabNavigator();

export function ScriptsTab({ route }: MachineTabProps<'Scripts'>) {
  const { machineId } = route.params;
  const [openScriptId, setOpenScriptId] = useState<string | null>(null);
  if (!useCanListScripts(machineId)) return <NoViewPermission subject="scripts" />;

  return (
    <>
      <FilterTab.Navigator
        backBehavior="none"
        // A swipe belongs to the machine's tabs around this navigator.
        screenOptions={{ lazy: true, swipeEnabled: false, animationEnabled: false }}
        tabBar={(props) => <SegmentedTabBar {...props} accessibilityLabel="Filter scripts" />}
      >
        {SCRIPT_FILTER_NAMES.map((name) => (
          <FilterTab.Screen key={name} name={name}>
            {() => (
              <ScriptList machineId={machineId} filterName={name} onOpenScript={setOpenScriptId} />
            )}
          </FilterTab.Screen>
        ))}
      </FilterTab.Navigator>
      {openScriptId !== null && (
        <ScriptSheet
          machineId={machineId}
          scriptId={openScriptId}
          onClose={() => setOpenScriptId(null)}
        />
      )}
    </>
  );
}
