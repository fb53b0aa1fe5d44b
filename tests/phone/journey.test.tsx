import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { AppState, Platform } from 'react-native';
import { tray } from './support/expo-notifications';
import { players } from './support/expo-video';
import { narrowToHermes } from './support/hermes';
import { microphone } from './support/native-audio';
import { press, pressAndroidBack, see, type } from './support/phone-screen';
import { memberScreens } from '../support/screens';
import { NEWCOMER, withRealServer } from './support/with-server';

jest.mock('expo-notifications', () => require('./support/expo-notifications'));
jest.mock('expo-task-manager', () => ({ defineTask: () => undefined }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: async () => undefined }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
// The router's test library swaps in a Reanimated that the real sheet cannot run on.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

// Loading the app is the costly part, so this file does it once, and each test carries on from the last.
// None of the app's modules is imported here: it starts from storage alone, as after a force-quit.
const server = withRealServer();
const app = getMockContext('./app');
const SEEN_ELSEWHERE = ['/watch/[id]', '/sign-in', '/sign-up', '/magic', '/onboarding'];
let life;

const launch = (location = '/') => render(<ExpoRoot context={app} location={location} />);
const open = (path: string) => act(() => router.navigate(path));
const asUser = (method, path, body?) => server.call(method, path, body, life.user.accessToken);

/** Nothing is laid out under Jest, and the feed waits for its height. */
async function layOutReelFeed() {
  const feed = await waitFor(() => screen.UNSAFE_getByType(require('@/components/reels/ReelFeed').default));
  fireEvent(feed.findByType('View'), 'layout', { nativeEvent: { layout: { height: 700 } } });
}

beforeAll(async () => {
  life = await server.ask('liveIn');
  const { id: userId, accessToken, refreshToken } = life.user;
  const profile = await asUser('PATCH', '/me', { genres: ['Action', 'Comedy', 'Drama'] });
  await AsyncStorage.setItem('server-url', server.url);
  await AsyncStorage.setItem(`account:${userId}:profile`, JSON.stringify(profile));
  await setItemAsync('sign-in-tokens', JSON.stringify({ userId, accessToken, refreshToken }));
  AppState.currentState = 'active';
  narrowToHermes();
});

test('a tap on an alert launches the closed app at Title Detail, with Home behind it', async () => {
  tray.tap({ content: { data: { page: `/title/${life.title.id}` } } });
  launch();
  await screen.findAllByLabelText(/^Episode 1/);
  expect(tray.lastResponse).toBeNull();
  act(() => router.back());
  await screen.findByRole('heading', { name: 'Home' });
});

test('every route opens and shows its content', async () => {
  const screens = memberScreens(life);
  const routes = app
    .keys()
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace(/^\.|\/\([^)]+\)|(\/index)?\.tsx$/g, '') || '/');
  expect([...Object.keys(screens), ...SEEN_ELSEWHERE].sort()).toEqual(routes.sort());

  launch();
  await see('A second season');
  for (const [path, shows] of Object.values(screens)) {
    open(path);
    if (path === '/reels') await layOutReelFeed();
    await see(shows);
    if (router.canDismiss()) act(() => router.back());
  }
});

test('a link plays an episode from its saved place, and Back shrinks the player', async () => {
  launch(`/watch/${life.episode.id}`);
  await waitFor(() =>
    expect(players.at(-1)).toMatchObject({
      playing: true,
      source: { uri: expect.stringMatching(/^http:.*\.m3u8$/) },
    }),
  );
  expect(players.at(-1).currentTime).toBe(2);
  // The controls fade by themselves, so these steps allow no time between them.
  for (const hidden of screen.queryAllByLabelText('Show controls')) fireEvent.press(hidden);
  if (Platform.OS === 'android') pressAndroidBack();
  else fireEvent.press(screen.getByLabelText('Floating window'));
  await screen.findByLabelText('Mini-player');
});

test('holding the microphone pauses an episode that is playing', async () => {
  const before = players.length;
  launch(`/watch/${life.episode.id}`);
  await waitFor(() => expect(players[before]?.playing).toBe(true));
  open(`/chat/${life.chat.id}`);
  fireEvent(await screen.findByLabelText(/^Hold to record/), 'pressIn', { nativeEvent: { pageX: 0 } });
  await waitFor(() => expect(microphone.isRecording).toBe(true));
  expect(players[before].playing).toBe(false);
});

test('a message goes out over the socket, and one that comes in is announced in its own channel', async () => {
  launch(`/chat/${life.chat.id}`);
  await type('Message', 'From a phone');
  await press('Send');
  await waitFor(async () =>
    expect((await asUser('GET', `/chats/${life.chat.id}/messages`)).items[0].text).toBe('From a phone'),
  );
  open('/');
  await see('A second season');
  await server.ask('say', life.friend.accessToken, life.chat.id, 'Seen');
  await waitFor(() =>
    expect(tray.shown.find(({ content }) => content.body === 'Seen')?.trigger).toEqual({
      channelId: 'messages',
    }),
  );
});

test('a menu gives way to its dialog, whose notice outlasts it', async () => {
  launch(`/chat/${life.chat.id}`);
  await press('Chat options');
  await press('Report');
  await press('Spam');
  await press('Send report');
  await waitFor(() => {
    expect(screen.queryAllByLabelText('Send report').length).toBe(0);
    screen.getByText(/^Report sent/);
  });
});

test('signing out leads to Sign in, and leaves no tokens', async () => {
  launch('/settings');
  await press(/^Sign out/);
  await press(/^Sign out/);
  await screen.findByRole('heading', { name: 'Sign in' });
  expect(await getItemAsync('sign-in-tokens')).toBeNull();
});

test("signed out, a link to a member's page opens Sign in", async () => {
  launch(`/title/${life.title.id}`);
  await press('Create an account');
  await see('I am 13 or over');
});

test('a magic link launches the app, and a newcomer goes from it through onboarding to Home', async () => {
  await server.call('POST', '/auth/magic', { email: NEWCOMER.email });
  const [link] = await waitFor(() => [.../\/magic\?token=\S+/.exec(server.output)]);
  launch(link);
  await type('Username', NEWCOMER.username);
  await type('Year of birth', String(NEWCOMER.birthYear));
  await press(/13/);
  await press('Sign up');
  for (const genre of ['Action', 'Comedy', 'Drama']) await press(genre);
  await press(/^(Continue|Next)/);
  await press(/^(Start|Finish|Done)/);
  await screen.findByRole('heading', { name: 'Home' });
  expect(await getItemAsync('sign-in-tokens')).toContain('refreshToken');
});
