import { CommonActions, type Route } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSession } from '../../app/hooks/useSession';
import { useFeedback } from '../components/feedback';
import { navigationRef } from './navigationRef';

function getMachineId(route: Route<string> | undefined): string | null {
  const params = route?.params;
  return params && 'machineId' in params ? String(params.machineId) : null;
}

/** Returns whether any route was closed. */
function closeMachineRoutes(machineId: string): boolean {
  const state = navigationRef.getRootState();
  if (!state) return false;
  const routes = state.routes.filter((route) => getMachineId(route) !== machineId);
  if (routes.length === state.routes.length) return false;
  navigationRef.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  return true;
}

/** Watches the machine of the top route, and closes the routes of a machine that is removed. */
export function MachineRouteTracker() {
  const session = useSession();
  const { showToast } = useFeedback();

  useEffect(
    () =>
      navigationRef.addListener('state', () =>
        session.watchMachine(getMachineId(navigationRef.getRootState()?.routes.at(-1))),
      ),
    [session],
  );

  useEffect(
    () =>
      session.onMachineRemoved(({ id, name, role }) => {
        if (!closeMachineRoutes(id)) return;
        showToast(
          role === 'owner' ? `${name} was deleted` : `${name} is no longer shared with you`,
          'info',
        );
      }),
    [session, showToast],
  );

  return null;
}
