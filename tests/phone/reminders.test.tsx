import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { SignedInAccount } from '@/hooks/use-account';
import { useAlertDelivery } from '@/hooks/use-alert-delivery';
import { DAY_MS, MINUTE_MS, toInstant } from '@/rules/time';
import { accountWrites } from '@/services/account-writes';
import { signUp } from '@/services/accounts-api';
import { deliverWaitingAlerts } from '@/services/alert-delivery';
import { pushGateway } from '@/services/push-gateway';
import { redoReminders } from '@/services/reminders';
import { chooseServer, sessionState } from '@/services/session';
import { signOut } from '@/services/sign-out';
import { tray } from './support/expo-notifications';
import { socket } from './support/socket-io-client';
import { NEWCOMER, withRealServer } from './support/with-server';

jest.mock('expo-notifications', () => require('./support/expo-notifications'));
jest.mock('expo-task-manager', () => ({ defineTask: () => undefined }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: async () => undefined }));
jest.mock('socket.io-client', () => require('./support/socket-io-client'));
jest.mock('@/services/downloads/account-downloads', () => ({ eraseDownloads: async () => undefined }));

const server = withRealServer();
const START = Date.now();
/** Episodes 2 to 62 come out daily, and 62 is the finale. */
const timeOf = (episode: number) => START + episode * DAY_MS;
const range = (from: number, to: number) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
const call = (method, path, body?) =>
  server.call(method, path, body, sessionState.getState().tokens.accessToken);
const remindedAt = (times: number[]) =>
  waitFor(() => expect(tray.scheduled.map(({ trigger }) => trigger.date)).toEqual(times));
const SOONEST_60 = range(2, 61).map(timeOf);

const importSchedule = (times: [episode: number, at: number][]) =>
  server.ask(
    'importSchedule',
    times.map(([episode, at]) => ({ externalId: 1, episode, airsAt: toInstant(at) })),
  );

let account, titleId, client;
beforeAll(async () => {
  await chooseServer(server.url);
  await signUp(NEWCOMER);
  account = sessionState.getState().account;
  titleId = (await server.ask('addTitle', { externalId: 1, name: 'Night Flight', status: 'airing' })).id;
  await server.ask('publish', titleId, 1);
  await call('PUT', `/library/${titleId}`, { status: 'watching' });
  await pushGateway.register('local');
  await importSchedule(range(2, 62).map((episode) => [episode, timeOf(episode)]));
  client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
});

function openApp() {
  const wrapper = ({ children }) => (
    <SignedInAccount value={account}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </SignedInAccount>
  );
  renderHook(useAlertDelivery, { wrapper });
}

async function withDeviceClockAt(instant: number, work: () => Promise<void>) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(instant);
  await work().finally(() => clock.mockRestore());
}

test('the soonest 60 releases get reminders, which say "scheduled" and lead to the title', async () => {
  openApp();
  await remindedAt(SOONEST_60);
  expect(tray.scheduled[0].content).toMatchObject({
    title: 'Night Flight',
    body: 'Ep 2 · Sub is scheduled for now.',
    data: { page: `/title/${titleId}` },
  });
});

test('a bell turned off withdraws them, offline too, and turning it on brings them back', async () => {
  openApp();
  const { library, outbox } = accountWrites(account.id);
  const connected = globalThis.fetch;
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  await library.add({ titleId, notify: false });
  await remindedAt([]);
  globalThis.fetch = connected;
  await outbox.drain();
  await redoReminders(account.id);
  expect(tray.scheduled).toEqual([]);

  await call('PUT', `/library/${titleId}`, { status: 'watching', notify: true });
  act(() => void socket.emit('library:changed', { titleId }));
  await remindedAt(SOONEST_60);
});

test('a delay withdraws the old reminder and sets one for the new time', async () => {
  openApp();
  await redoReminders(account.id);
  const delayedTo = timeOf(3.5);
  await importSchedule([[3, delayedTo]]);
  act(() => void socket.emit('schedule:changed', {}));
  await remindedAt(SOONEST_60.map((time) => (time === timeOf(3) ? delayedTo : time)));
});

test('an alert is silent within 10 minutes of its reminder, and rings after that', async () => {
  for (const [episode, minutesLate, sound] of [
    [2, 9, false],
    [4, 11, true],
  ] as const) {
    await redoReminders(account.id);
    await server.ask('publish', titleId, episode);
    await withDeviceClockAt(timeOf(episode) + minutesLate * MINUTE_MS, async () => {
      // Publishing also changes the schedule, and the new plan must not forget what has fired.
      await redoReminders(account.id);
      await deliverWaitingAlerts(account.id);
    });
    expect(tray.shown.at(-1)).toMatchObject({
      content: { body: `Ep ${episode} · Sub is ready to watch.`, sound },
      trigger: { channelId: sound ? 'episodes' : 'episodes-quiet' },
    });
  }
  expect(tray.shown).toHaveLength(2);
});

test('an alert whose answer is lost on the way is shown at the next try, and only then', async () => {
  const received = jest.fn();
  const stopListening = pushGateway.onReceive(received);
  await server.ask('publish', titleId, 5);
  const connected = globalThis.fetch;
  globalThis.fetch = (...request) =>
    connected(...request).then(() => Promise.reject(new TypeError('Network request failed')));
  await expect(deliverWaitingAlerts(account.id)).rejects.toThrow();
  globalThis.fetch = connected;
  await Promise.all([1, 2, 3].map(() => deliverWaitingAlerts(account.id)));
  expect(received.mock.calls).toMatchObject([[{ body: 'Ep 5 · Sub is ready to watch.' }]]);
  stopListening();
});

test('no reminder is left after the finale', async () => {
  await withDeviceClockAt(timeOf(61.5), () => redoReminders(account.id));
  await remindedAt([timeOf(62)]);
  await withDeviceClockAt(timeOf(62.5), () => redoReminders(account.id));
  await remindedAt([]);
});

test('signing out removes the reminders and the alerts', async () => {
  await redoReminders(account.id);
  expect(tray.scheduled).not.toEqual([]);
  await signOut();
  expect([tray.scheduled, tray.shown]).toEqual([[], []]);
});
