import type { z } from 'zod';
import { accountEndpoints } from '@/types/accounts';
import type {
  Account,
  Newcomer,
  newPasswordSchema,
  Preferences,
  signInSchema,
  signUpSchema,
} from '@/types/accounts';
import { callApi } from './api';
import { deviceTimeZone } from './device/time-zone';
import { uploadFormOf } from './device/upload-form';
import { storeAccount, storeSignIn } from './session';

export async function signUp(details: z.input<typeof signUpSchema>): Promise<void> {
  await storeSignIn(
    await callApi(accountEndpoints.signUp, { body: { ...details, timezone: deviceTimeZone() } }),
  );
}

export async function signIn(body: z.input<typeof signInSchema>): Promise<void> {
  await storeSignIn(await callApi(accountEndpoints.signIn, { body }));
}

export async function requestMagicLink(email: string): Promise<'email' | 'console'> {
  return (await callApi(accountEndpoints.requestMagicLink, { body: { email } })).delivery;
}

export async function redeemMagicLink(token: string, details?: Newcomer): Promise<void> {
  const body = { token, ...details, timezone: deviceTimeZone() };
  await storeSignIn(await callApi(accountEndpoints.redeemMagicLink, { body }));
}

export function fetchAccount(): Promise<Account> {
  return callApi(accountEndpoints.me, {});
}

export async function savePreferences(body: Partial<Preferences>): Promise<void> {
  await storeAccount(await callApi(accountEndpoints.updateMe, { body }));
}

export async function setPassword(body: z.input<typeof newPasswordSchema>): Promise<void> {
  await storeAccount(await callApi(accountEndpoints.setPassword, { body }));
}

export async function uploadAvatar(uri: string): Promise<void> {
  await storeAccount(await callApi(accountEndpoints.setAvatar, {}, { form: await uploadFormOf(uri) }));
}

export async function removeAvatar(): Promise<void> {
  await storeAccount(await callApi(accountEndpoints.removeAvatar, {}));
}
