import { healthEndpoint } from '@/types/health';
import { RefusalError } from '@/types/refusal';
import { createApiClient } from './api-client';
import { connectionState } from './connection';
import { chooseServer } from './session';

const ANSWER_WITHIN_MS = 8000;
const NO_TOKENS = {
  current: () => null,
  reload: async () => null,
  renewed: async () => undefined,
  lapsed: async () => undefined,
};

/** Asks the new address first, so that a typo never replaces one that works. */
export async function switchToServer(address: string): Promise<void> {
  const client = createApiClient({ serverUrl: () => address, tokens: NO_TOKENS });
  await client.call(healthEndpoint, {}, { timeoutMs: ANSWER_WITHIN_MS }).catch(() => {
    throw new RefusalError('invalid', 'No server answered there. Check the address and port.', 'address');
  });
  await chooseServer(address);
  connectionState.setState({ isOnline: true });
}
