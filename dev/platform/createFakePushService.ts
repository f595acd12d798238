import type { PushData } from '../../src/api/generated';
import type { PushMessage, PushPermission, PushService } from '../../src/platform/types';
import { createEmitter } from './createEmitter';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

interface FakePushService extends PushService {
  isRegistered: boolean;
  /** Delivers a message to the open app. */
  emit(message: PushMessage): void;
  /** Taps a notification. */
  open(data: PushData): void;
  /** Makes a tap the cause of the next launch. */
  setLaunchData(data: PushData): void;
  setPermission(permission: PushPermission): void;
}

export function createFakePushService(): FakePushService {
  const messages = createEmitter<PushMessage>();
  const taps = createEmitter<PushData>();
  let permission: PushPermission = 'granted';
  let launchData: PushData | undefined;

  const service: FakePushService = {
    platform: 'ios',
    isRegistered: false,
    permission: async () => permission,
    async register() {
      service.isRegistered = permission === 'granted';
      return service.isRegistered ? FAKE_PUSH_TOKEN : null;
    },
    async unregister() {
      service.isRegistered = false;
    },
    onMessage: messages.subscribe,
    onOpen(handler) {
      if (launchData) handler(launchData);
      launchData = undefined;
      return taps.subscribe(handler);
    },
    emit: messages.emit,
    open: taps.emit,
    setLaunchData: (data) => void (launchData = data),
    setPermission: (value) => void (permission = value),
  };
  return service;
}
