import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { accountSchema, type Account, type SignedIn } from '@/types/accounts';
import { accountStorage } from './account-storage';
import type { Tokens } from './api-client';
import { DEFAULT_SERVER_URL } from './device/default-server';
import { readSecret, removeSecret, writeSecret } from './device/secret-storage';
import { createServerClock } from './server-clock';
import { readStored } from './stored-json';

const TOKENS_NAME = 'sign-in-tokens';
const SERVER_URL_NAME = 'server-url';
const CLOCK_OFFSET_NAME = 'clock-offset';
const PROFILE_NAME = 'profile';
const tokensSchema = z.object({ userId: z.string(), accessToken: z.string(), refreshToken: z.string() });

export interface Session {
  isRestored: boolean;
  serverUrl: string;
  tokens: Tokens | null;
  /** Kept on the device, so that the app opens signed in with no network. */
  account: Account | null;
}

export const sessionState = createStore<Session>(() => ({
  isRestored: false,
  serverUrl: DEFAULT_SERVER_URL,
  tokens: null,
  account: null,
}));

const clockOffset = {
  offsetMs: 0,
  save: (offsetMs: number): void =>
    void AsyncStorage.setItem(CLOCK_OFFSET_NAME, String(offsetMs)).catch(() => undefined),
};
export const serverClock = createServerClock(() => Date.now(), clockOffset);

/** Makes the state match storage, which another tab may have changed. */
export async function reloadTokens(): Promise<Tokens | null> {
  const tokens = readStored(await readSecret(TOKENS_NAME), tokensSchema) ?? null;
  if (tokens && tokens.userId === sessionState.getState().account?.id) {
    sessionState.setState({ tokens });
    return tokens;
  }
  const account =
    tokens && readStored(await accountStorage(tokens.userId).getItem(PROFILE_NAME), accountSchema);
  sessionState.setState(account ? { tokens, account } : { tokens: null, account: null });
  return account ? tokens : null;
}

let restoring: Promise<void> | undefined;

/** Safe to call from any entry point, a background task included. */
export function restoreSession(): Promise<void> {
  return (restoring ??= (async () => {
    try {
      clockOffset.offsetMs = Number(await AsyncStorage.getItem(CLOCK_OFFSET_NAME)) || 0;
      sessionState.setState({
        serverUrl: (await AsyncStorage.getItem(SERVER_URL_NAME)) ?? DEFAULT_SERVER_URL,
      });
      await reloadTokens();
    } finally {
      sessionState.setState({ isRestored: true });
    }
  })());
}

export async function storeSignIn({ user, accessToken, refreshToken }: SignedIn): Promise<void> {
  const tokens = { userId: user.id, accessToken, refreshToken };
  // A refresh keeps the profile on the device, which may hold changes that are still queued.
  const { account } = sessionState.getState();
  const isRefresh = account?.id === user.id;
  if (!isRefresh) await accountStorage(user.id).setItem(PROFILE_NAME, JSON.stringify(user));
  await writeSecret(TOKENS_NAME, JSON.stringify(tokens));
  sessionState.setState(isRefresh ? { tokens } : { tokens, account: user });
}

export async function storeAccount(account: Account): Promise<void> {
  if (sessionState.getState().account?.id !== account.id) return;
  sessionState.setState({ account });
  await accountStorage(account.id).setItem(PROFILE_NAME, JSON.stringify(account));
}

/** Returns to Sign in. The account's files and queued writes stay, for when it signs in again. */
export async function dropTokens(): Promise<void> {
  await removeSecret(TOKENS_NAME);
  sessionState.setState({ tokens: null, account: null });
}

export async function chooseServer(serverUrl: string): Promise<void> {
  sessionState.setState({ serverUrl });
  await AsyncStorage.setItem(SERVER_URL_NAME, serverUrl);
}

/** The server gives media URLs that start with "/". */
export function absoluteUrl(url: string): string {
  return url.startsWith('/') ? sessionState.getState().serverUrl + url : url;
}
