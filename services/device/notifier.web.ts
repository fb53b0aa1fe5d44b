import type { DeviceNotification, Notifier } from './notifier-contract';

/** A longer delay overflows `setTimeout`, which then fires at once. */
const MAX_DELAY_MS = 2 ** 31 - 1;

const tapListeners = new Set<(page: string) => void>();
const showing = new Set<Notification>();
let timers: ReturnType<typeof setTimeout>[] = [];

const isSupported = (): boolean => typeof Notification !== 'undefined';

async function show({ id, title, body, page, silent }: DeviceNotification): Promise<void> {
  if (!isSupported() || Notification.permission !== 'granted') return;
  const notification = new Notification(title, { body, tag: id, silent });
  showing.add(notification);
  notification.onclose = () => showing.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    if (page) tapListeners.forEach((listener) => listener(page));
  };
}

export const notifier: Notifier = {
  platform: 'web',
  show,
  async permission() {
    if (!isSupported()) return 'denied';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },
  async askPermission() {
    if (isSupported()) await Notification.requestPermission();
  },
  async replaceReminders(reminders) {
    timers.forEach(clearTimeout);
    timers = reminders
      .filter(({ at }) => at - Date.now() < MAX_DELAY_MS)
      .map((reminder) => setTimeout(() => show(reminder).catch(() => undefined), reminder.at - Date.now()));
  },
  dismiss: async (id) => showing.forEach((notification) => notification.tag === id && notification.close()),
  dismissAll: async () => showing.forEach((notification) => notification.close()),
  onTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
