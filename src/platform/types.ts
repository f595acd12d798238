import type { ComponentType } from 'react';

import type { PushData, PushPlatform } from '../api/generated';

export type Unsubscribe = () => void;

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
}

export interface PushService {
  /** The gateway that issues this service's tokens. */
  readonly platform: PushPlatform;
  /** Asks for permission, at most once for each launch. Resolves to null without permission. */
  register(): Promise<string | null>;
  /** Invalidates the token, so that the phone receives no further message. */
  unregister(): Promise<void>;
  permission(): Promise<PushPermission>;
  /** Reports messages that arrive in the foreground. The system shows no banner for them. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  /** Reports taps on notifications, including the tap that launched the app. */
  onOpen(handler: (data: PushData) => void): Unsubscribe;
}

export interface NetworkState {
  isConnected: boolean;
  isCellular: boolean;
  /** The phone's IPv4 address on Wi-Fi or Ethernet. */
  ipAddress: string | null;
  subnetMask: string | null;
}

export interface TimePickerProps {
  /** HH:mm */
  value: string;
  onChange(value: string): void;
  /** Called when a picker that is a system dialog closes. An inline picker never calls it. */
  onClose(): void;
}

/** Everything that the app needs from the phone, apart from storage and HTTP. */
export interface Platform {
  /** Whether the system lets this build connect over http://. A release build may not. */
  allowsCleartext: boolean;
  push: PushService;
  clipboard: { copyText(text: string): Promise<void> };
  linking: {
    /** Resolves to false when no installed app handles `url`. */
    openUrl(url: string): Promise<boolean>;
    openSettings(): Promise<void>;
  };
  haptics: { tap(): void; success(): void; warning(): void; error(): void };
  shareSheet: { shareText(text: string): Promise<void> };
  network: {
    getState(): Promise<NetworkState>;
    subscribe(listener: (state: NetworkState) => void): Unsubscribe;
  };
  appState: {
    isForeground(): boolean;
    subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
  };
  imageCache: { clear(): Promise<void> };
  splashScreen: { hide(): void };
  uses24HourClock(): boolean;
  TimePicker: ComponentType<TimePickerProps>;
}
