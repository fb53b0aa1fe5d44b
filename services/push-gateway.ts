import { notifier } from './device/notifier';
import type { DeviceNotification } from './device/notifier-contract';
import { registerAlertDevice } from './schedule-api';

type PushHandler = (push: DeviceNotification) => void;

/** What a push vendor's adapter would implement. */
export interface PushGateway {
  register(token: string): Promise<void>;
  /** Returns the way to stop listening. */
  onReceive(handler: PushHandler): () => void;
}

/** Needs no vendor: whatever it is handed becomes a notification on this device. */
export interface LocalPushGateway extends PushGateway {
  deliver(push: DeviceNotification): Promise<void>;
  sendTest(): Promise<void>;
}

const handlers = new Set<PushHandler>();

export const pushGateway: LocalPushGateway = {
  register: (token) => registerAlertDevice({ token, platform: notifier.platform }),
  onReceive(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
  async deliver(push) {
    handlers.forEach((handler) => handler(push));
    await notifier.show(push);
  },
  sendTest: () =>
    pushGateway.deliver({
      id: 'test',
      title: 'Test alert',
      body: 'New episodes will be announced like this.',
    }),
};
