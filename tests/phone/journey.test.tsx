import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { getItemAsync } from 'expo-secure-store';
import { signUp } from '@/services/accounts-api';
import { callApi } from '@/services/api';
import { pushGateway } from '@/services/push-gateway';
import { chooseServer } from '@/services/session';
import { catalogueEndpoints } from '@/types/catalogue';
import { tray } from './support/expo-notifications';
import { players } from './support/expo-video';
import { NEWCOMER, withRealServer } from './support/with-server';

jest.mock('expo-notifications', () => require('./support/expo-notifications'));
jest.mock('expo-task-manager', () => ({ defineTask: () => undefined }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: async () => undefined }));
jest.mock('socket.io-client', () => require('./support/socket-io-client'));

const server = withRealServer();

const press = async (label) => fireEvent.press((await screen.findAllByLabelText(label)).at(-1));
async function visit(path, heading) {
  act(() => router.navigate(path));
  await screen.findByRole('heading', { name: heading });
}

test('a newcomer goes from signing up, by way of a tapped alert, to playing an episode', async () => {
  await chooseServer(server.url);
  render(<ExpoRoot context={getMockContext('./app')} location="/" />);
  await screen.findByRole('heading', { name: 'Sign in' });
  await press('Create an account');
  await screen.findByLabelText('Username');
  await signUp(NEWCOMER);
  expect(await getItemAsync('sign-in-tokens')).toContain('refreshToken');

  for (const genre of ['Action', 'Comedy', 'Drama']) await press(genre);
  await press(/^(Continue|Next)/);
  await press(/^(Start|Finish|Done)/);
  await screen.findByRole('heading', { name: 'Home' });
  await visit('/library', 'Library');
  await visit('/downloads', 'Downloads');
  await visit('/settings', 'Settings');
  await visit('/schedule', 'Schedule');
  await visit('/browse', 'Browse');
  await screen.findAllByLabelText('Night Flight');

  const [title] = (await callApi(catalogueEndpoints.list, { query: {} })).items;
  await pushGateway.deliver({
    id: 'alert',
    title: title.name,
    body: 'Ep 1 is ready to watch.',
    page: `/title/${title.id}`,
  });
  act(() => tray.tap(tray.shown.at(-1)));
  await press(/^Episode 1/);
  await waitFor(() =>
    expect(players.at(-1)).toMatchObject({
      playing: true,
      source: { uri: expect.stringMatching(/^http:.*\.m3u8$/) },
    }),
  );
}, 300_000);
