const tapListeners = new Set<(response: object) => void>();

/** The system's side of notifications. */
export const tray = {
  permission: { granted: true, canAskAgain: true, status: 'granted' },
  shown: [],
  /** Waiting for their dates. */
  scheduled: [],
  /** The system keeps the last tap, which is how an app learns of the one that launched it. */
  lastResponse: null,
  tap(request) {
    tray.lastResponse = { notification: { request } };
    tapListeners.forEach((listener) => listener(tray.lastResponse));
  },
};

const done = async () => undefined;
export const AndroidImportance = { LOW: 4, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const getPermissionsAsync = async () => tray.permission;
export const scheduleNotificationAsync = async (request) =>
  void (request.trigger?.type === 'date' ? tray.scheduled : tray.shown).push(request);
export const cancelAllScheduledNotificationsAsync = async () => void (tray.scheduled = []);
export const dismissAllNotificationsAsync = async () => void (tray.shown = []);
export const getLastNotificationResponse = () => tray.lastResponse;
export const clearLastNotificationResponse = () => void (tray.lastResponse = null);
export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
export { done as setNotificationHandler, done as setNotificationChannelAsync };
export const dismissNotificationAsync = async (id: string) =>
  void (tray.shown = tray.shown.filter(({ identifier }) => identifier !== id));
