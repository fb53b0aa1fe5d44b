import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { NavigationBar } from 'expo-navigation-bar';
import { AppState, Platform } from 'react-native';
import { redirectSystemPath } from '@/app/+native-intent';
import SystemBars from '@/components/root/SystemBars';
import VideoSurface from '@/components/player/VideoSurface';
import { notifier } from '@/services/device/notifier';
import { deviceTimeZone } from '@/services/device/time-zone';
import { tray } from './support/expo-notifications';
import { players } from './support/expo-video';

jest.mock('expo-notifications', () => require('./support/expo-notifications'));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('../../node_modules/expo-navigation-bar/src/ExpoNavigationBar', () => ({
  __esModule: true,
  default: { setStyle: jest.fn(), setHidden: jest.fn() },
}));
afterEach(() => void jest.useRealTimers());

test('notifications can be asked for on Android 13, which calls them denied before anyone is asked', async () => {
  tray.permission = { granted: false, status: 'denied', canAskAgain: true };
  expect(await notifier.permission()).toBe('undetermined');
  tray.permission.canAskAgain = false;
  expect(await notifier.permission()).toBe('denied');
});

test("a zone name that the engine refuses gives way to the engine's own", () => {
  for (const [timeZone, used] of [
    ['Asia/Tokyo', 'Asia/Tokyo'],
    ['Asia/Unheard_Of', new Intl.DateTimeFormat().resolvedOptions().timeZone],
  ]) {
    jest.mocked(getCalendars).mockReturnValue([{ timeZone }] as never);
    expect(deviceTimeZone()).toBe(used);
  }
});

test('on Android a video plays on in picture-in-picture, and pauses once its window is gone', () => {
  jest.useFakeTimers();
  render(<VideoSurface {...({ isPaused: false, isMuted: false } as any)} />);
  const player = players.at(-1);
  function playFor(seconds: number) {
    for (let tick = 0; tick < seconds * 4; tick++) {
      jest.advanceTimersByTime(250);
      player.emit('timeUpdate', {});
    }
  }
  AppState.currentState = 'background';
  playFor(1);
  fireEvent(screen.getByTestId('video'), 'pictureInPictureStart');
  playFor(10);
  expect(player.playing).toBe(true);
  fireEvent(screen.getByTestId('video'), 'pictureInPictureStop');
  playFor(3);
  // iOS pauses it natively.
  expect(player.playing).toBe(Platform.OS === 'ios');
});

test('a tap on the voice-note notification leaves the page as it is, and other links pass', () => {
  const tap = 'trackplayer://notification.click';
  expect(redirectSystemPath({ path: tap, initial: false })).toBeNull();
  expect(redirectSystemPath({ path: tap, initial: true })).toBe('/');
  expect(redirectSystemPath({ path: 'animesocial://schedule', initial: true })).toBe(
    'animesocial://schedule',
  );
});

if (Platform.OS === 'android')
  test('the navigation bar comes back when the player that hid it closes', async () => {
    const { setHidden } = require('../../node_modules/expo-navigation-bar/src/ExpoNavigationBar').default;
    render(<SystemBars />);
    const player = render(<NavigationBar hidden />);
    await waitFor(() => expect(setHidden).toHaveBeenLastCalledWith(true));
    player.unmount();
    await waitFor(() => expect(setHidden).toHaveBeenLastCalledWith(false));
  });
