const tapListeners = new Set<(response: object) => void>();

/** The system's tray, with permission given. */
export const tray = {
  shown: [],
  tap: (request) => tapListeners.forEach((listener) => listener({ notification: { request } })),
};

const done = async () => undefined;
export const AndroidImportance = { LOW: 4, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const getPermissionsAsync = async () => ({ granted: true, canAskAgain: true, status: 'granted' });
export const scheduleNotificationAsync = async (request) => void tray.shown.push(request);
export const getLastNotificationResponse = () => null;
export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
export {
  done as setNotificationHandler,
  done as setNotificationChannelAsync,
  done as cancelAllScheduledNotificationsAsync,
  done as clearLastNotificationResponse,
};
