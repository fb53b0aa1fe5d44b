import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { DeviceNotification, NotificationTopic, Notifier } from './notifier-contract';

const CHANNEL_NAMES: Record<NotificationTopic, string> = {
  episodes: 'New episodes',
  messages: 'Messages',
  calls: 'Calls',
  parties: 'Watch parties',
};
const QUIET_CHANNEL = 'episodes-quiet';

Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: request.content.data?.silent !== true,
    shouldSetBadge: false,
  }),
});

/** Android takes the sound from the channel, and asks for permission only once there is one. */
async function openChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { HIGH, LOW } = Notifications.AndroidImportance;
  for (const [topic, name] of Object.entries(CHANNEL_NAMES))
    await Notifications.setNotificationChannelAsync(topic, { name, importance: HIGH });
  await Notifications.setNotificationChannelAsync(QUIET_CHANNEL, {
    name: 'Silent notices',
    importance: LOW,
  });
}

const channelOf = ({ topic = 'episodes', silent }: DeviceNotification): string =>
  silent ? QUIET_CHANNEL : topic;

async function post(
  { id, title, body, page, silent = false }: DeviceNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const content = { title, body, sound: !silent, data: { page, silent } };
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

export const notifier: Notifier = {
  platform: Platform.OS,
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    // The status is no guide: Android 13 and later say "denied" before anyone has been asked.
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async askPermission() {
    await openChannels();
    await Notifications.requestPermissionsAsync();
  },
  async show(notification) {
    await openChannels();
    await post(notification, { channelId: channelOf(notification) });
  },
  async replaceReminders(reminders) {
    await openChannels();
    await Notifications.cancelAllScheduledNotificationsAsync();
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    for (const reminder of reminders)
      await post(reminder, { type, date: reminder.at, channelId: channelOf(reminder) });
  },
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  onTap(listener) {
    function report(response: Notifications.NotificationResponse | null): void {
      const page = response?.notification.request.content.data?.page;
      if (typeof page !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(page);
    }
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
