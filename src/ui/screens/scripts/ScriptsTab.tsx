import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Screen } from '../../components/Screen';
import { SegmentedTabBar } from '../../components/SegmentedTabBar';
import type { MachineTabProps } from '../../navigation/routes';
import { NoViewPermission } from '../machine/NoViewPermission';
import { SCRIPT_FILTER_NAMES, ScriptList } from './ScriptList';
import { ScriptSheet } from './ScriptSheet';
import { useCanListScripts } from './useCanListScripts';

const FilterTab = createMaterialTopTabNavigator();

// A swipe belongs to the machine's tabs around this navigator. On Android the inner pager takes
// the drag even when disabled, so there a swipe passes through the filters first.
const IS_FILTER_SWIPEABLE = Platform.OS === 'android';

export function ScriptsTab({ route }: MachineTabProps<'Scripts'>) {
  const { machineId } = route.params;
  const [openScriptId, setOpenScriptId] = useState<string | null>(null);
  if (!useCanListScripts(machineId)) {
    return (
      <Screen>
        <NoViewPermission machineId={machineId} subject="scripts" />
      </Screen>
    );
  }

  return (
    <>
      <FilterTab.Navigator
        backBehavior="none"
        screenOptions={{ lazy: true, swipeEnabled: IS_FILTER_SWIPEABLE, animationEnabled: false }}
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
