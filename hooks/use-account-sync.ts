import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { fetchAccount, savePreferences } from '@/services/accounts-api';
import { deviceTimeZone } from '@/services/device/time-zone';
import { keepRealtimeConnected } from '@/services/realtime';
import { storeAccount } from '@/services/session';
import { clearDevice } from '@/services/sign-out';
import { accountChanged, accountDeleted } from '@/types/account-events';
import { useOnConnect, useServerEvent } from './use-server-event';

async function catchUp(): Promise<void> {
  const account = await fetchAccount();
  await storeAccount(account);
  // Streaks count local days, so the server must know where the viewer is.
  if (account.timezone !== deviceTimeZone()) await savePreferences({ timezone: deviceTimeZone() });
}

/** Keeps the socket up and the profile current while an account is signed in. */
export function useAccountSync(): void {
  const queryClient = useQueryClient();
  useEffect(keepRealtimeConnected, []);
  useServerEvent(accountChanged, (account) => void storeAccount(account));
  useServerEvent(accountDeleted, ({ id }) => void clearDevice(id));
  useOnConnect(() => {
    catchUp().catch(() => undefined);
    // Whatever was read before this connection may have missed an event.
    void queryClient.invalidateQueries();
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') catchUp().catch(() => undefined);
    });
    return () => subscription.remove();
  }, []);
}
