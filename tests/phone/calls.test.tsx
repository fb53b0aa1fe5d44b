import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Modal, PermissionsAndroid, Platform, Vibration } from 'react-native';
import CallLayer from '@/components/calls/CallLayer';
import { callFriend } from '@/store/call-store';
import { tray } from './support/expo-notifications';
import { microphone } from './support/native-audio';
import { emitFromConnection, rtc } from './support/native-webrtc';

const mockSocket = Object.assign(new (require('node:events'))(), {
  connected: true,
  sent: [] as [string, any][],
  replies: {} as Record<string, object>,
  timeout: () => ({
    async emitWithAck(name: string, payload: unknown) {
      mockSocket.sent.push([name, payload]);
      return { ok: true, ...mockSocket.replies[name] };
    },
  }),
});
jest.mock('@/services/realtime', () => ({
  realtime: () => require('@/services/realtime-link').createRealtimeLink(mockSocket),
}));
jest.mock('@/services/calls-api', () => ({ fetchIceServers: async () => [{ urls: ['stun:own.invalid'] }] }));
jest.mock('@/services/crash-reports', () => ({ reportError: jest.fn() }));
jest.mock('expo-notifications', () => require('./support/expo-notifications'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const BEN = { id: 'ben', username: 'ben', avatarUrl: null };
const RING = { callId: 'call', caller: BEN, kind: 'video', sdp: 'their offer' };
const route = (candidate: string) => ({ candidate, sdpMid: '0', sdpMLineIndex: 0 });
const sent = (event: string) =>
  mockSocket.sent.filter(([name]) => name === event).map(([, payload]) => payload);
const hear = (event: string, payload?: object) => act(async () => void mockSocket.emit(event, payload));
const press = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const captures = () => [...rtc.captures.values()];
const askCamera = jest.spyOn(Camera, 'requestCameraPermissionsAsync');

beforeEach(async () => {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  askCamera.mockResolvedValue({ granted: true } as never);
  Object.assign(mockSocket, { sent: [], connected: true });
  mockSocket.replies = {
    'call:offer': { callId: 'call' },
    'call:answer': { candidates: [route('early')], media: { isMuted: false, isCameraOn: true } },
  };
  render(<CallLayer />);
  await act(async () => undefined);
});

test('a video call rings, connects, flips and mutes, and hanging up frees every native object', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  await hear('call:offer', RING);
  expect(vibrate).toHaveBeenCalled();
  expect(tray.shown).toMatchObject([{ content: { body: 'Incoming video call' } }]);
  await press('Accept');
  await waitFor(() => expect(sent('call:ice')).toEqual([{ callId: 'call', candidate: route('own route') }]));
  expect(tray.shown).toEqual([]);
  expect(rtc.connection).toMatchObject({
    iceServers: [{ urls: ['stun:own.invalid'] }],
    candidates: ['early'],
    videoDirection: 'sendrecv',
  });
  await act(async () => emitFromConnection('peerConnectionStateChanged', { connectionState: 'connected' }));
  expect([...rtc.streams.values()]).toContainEqual(['their-video']);

  await press('Flip camera');
  expect(captures()).toEqual(['microphone', 'environment']);
  expect(rtc.captures.get(rtc.connection!.videoTrackId!)).toBe('environment');
  await press('Mute');
  expect(rtc.disabledIds).toContain([...rtc.captures.keys()][0]);

  if (Platform.OS === 'android') {
    await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
    await press('End call');
  } else await press('Hang up');
  expect(sent('call:end')).toEqual([{ callId: 'call', hasFailed: false }]);
  expect([rtc.captures.size, rtc.streams.size, rtc.connection]).toEqual([0, 0, undefined]);
});

test('a denied camera calls by voice, and a hang-up made offline is sent on reconnecting', async () => {
  askCamera.mockResolvedValue({ granted: false } as never);
  await act(async () => callFriend(BEN, 'video'));
  await screen.findByText('Ringing…');
  expect(screen.getByText(/^Voice only/)).toBeTruthy();
  await hear('call:ice', { callId: 'call', candidate: route('before the answer') });
  await hear('call:answer', { callId: 'call', sdp: 'their answer' });
  expect([captures(), rtc.connection?.candidates]).toEqual([['microphone'], ['before the answer']]);
  mockSocket.connected = false;
  await press('Hang up');
  expect([captures(), sent('call:end')]).toEqual([[], []]);
  mockSocket.connected = true;
  await hear('connect');
  expect(sent('call:end')).toHaveLength(1);
});

test('when both call at once, this side answers the other with the devices that it has open', async () => {
  mockSocket.replies['call:offer'] = { callId: 'call', crossing: RING };
  await act(async () => callFriend(BEN, 'voice'));
  await waitFor(() => expect(sent('call:answer')).toEqual([{ callId: 'call', sdp: 'own answer' }]));
  expect([captures(), sent('call:ice').length]).toEqual([['microphone'], 1]);
});

test('a denied microphone places no call and shows the prompt', async () => {
  microphone.isGranted = false;
  await act(async () => callFriend(BEN, 'video'));
  await screen.findByText('Enable microphone in settings');
  expect([captures(), sent('call:offer')]).toEqual([[], []]);
});
