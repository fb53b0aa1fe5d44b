import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { setItemAsync } from 'expo-secure-store';
import { tray } from './support/expo-notifications';
import { NEWCOMER, withRealServer } from './support/with-server';

jest.mock('expo-notifications', () => require('./support/expo-notifications'));
jest.mock('expo-task-manager', () => ({ defineTask: () => undefined }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: async () => undefined }));
jest.mock('socket.io-client', () => require('./support/socket-io-client'));

const server = withRealServer();

// None of the app's modules is imported here, so it starts from storage alone, as after a force-quit.
test('a tap on an alert launches the closed app at Title Detail, with Home behind it', async () => {
  const { user, ...tokens } = await server.call('POST', '/auth/signup', NEWCOMER);
  const genres = ['Action', 'Comedy', 'Drama'];
  const profile = await server.call('PATCH', '/me', { genres }, tokens.accessToken);
  const [title] = (await server.call('GET', '/titles', undefined, tokens.accessToken)).items;
  await AsyncStorage.setItem('server-url', server.url);
  await AsyncStorage.setItem(`account:${user.id}:profile`, JSON.stringify(profile));
  await setItemAsync('sign-in-tokens', JSON.stringify({ userId: user.id, ...tokens }));

  tray.tap({ content: { data: { page: `/title/${title.id}` } } });
  render(<ExpoRoot context={getMockContext('./app')} location="/" />);

  await screen.findAllByLabelText(/^Episode 1/);
  expect(tray.lastResponse).toBeNull();
  act(() => router.back());
  await screen.findByRole('heading', { name: 'Home' });
}, 300_000);
