import { SECOND_MS } from '@/rules/time';
import type { ServerContext } from '@/server/context';
import { readFact } from '@/server/db/server-facts';

export const RESTORE_FACT = 'restore';

/** A restore replaces the secret and all that a server keeps in memory, so a running one must start afresh. */
export async function watchRestores({ db, onClose }: ServerContext, onRestored: () => void): Promise<void> {
  const known = await readFact(db, RESTORE_FACT);
  let isWatching = true;
  const timer = setInterval(async () => {
    const latest = await readFact(db, RESTORE_FACT).catch(() => known);
    if (latest === known || !isWatching) return;
    stop();
    onRestored();
  }, SECOND_MS);
  function stop(): void {
    isWatching = false;
    clearInterval(timer);
  }
  onClose(stop);
}
