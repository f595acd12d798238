import type { MaterialTopTabScreenProps } from '@react-navigation/material-top-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Metric } from '../../api/generated';

/** While a route with a `machineId` is on top, that machine is watched. It closes on removal. */
type MachineParams = { machineId: string };

export type HomeTabParams = {
  Machines: undefined;
  Favorites: undefined;
  Alerts: undefined;
  Settings: undefined;
};

export type MachineTabParams = {
  Dashboard: MachineParams;
  Scripts: MachineParams;
  History: MachineParams;
  Photos: MachineParams;
};

export type StackParams = {
  SignIn: { serverAddress: string; hasSessionExpired: boolean };
  CreateAccount: { serverAddress: string; email: string };
  ResetPassword: { serverAddress: string; email: string };

  Home: { screen: keyof HomeTabParams } | undefined;
  Pair: undefined;
  Join: undefined;
  Machine: MachineParams & { screen?: keyof MachineTabParams };
  Detail: MachineParams & {
    topic: 'cpu' | 'memory' | 'storage' | 'network' | 'power';
    metric?: Metric;
  };
  Run: MachineParams & { runId: string };
  ExampleLibrary: MachineParams;
  Example: MachineParams & { exampleId: string };
  PhotoViewer: MachineParams & { photoId: string };
  Sharing: MachineParams;
  AlertSettings: undefined;
  Account: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type HomeTabProps<Name extends keyof HomeTabParams> = CompositeScreenProps<
  MaterialTopTabScreenProps<HomeTabParams, Name>,
  StackScreenProps<'Home'>
>;

export type MachineTabProps<Name extends keyof MachineTabParams> = CompositeScreenProps<
  MaterialTopTabScreenProps<MachineTabParams, Name>,
  StackScreenProps<'Machine'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this name.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges declarations.
    interface RootParamList extends StackParams {}
  }
}
