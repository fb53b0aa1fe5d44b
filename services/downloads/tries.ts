import { isTemporary } from '@/services/api-client';
import type { Download } from '@/types/downloads';
import { LastingFailure } from './episode-files';
import { transfer, type TransferLog, type TransferTools } from './transfer';

const MAX_TRIES = 5;

export interface TryTools extends TransferTools {
  firstBackoffMs: number;
  /** Why transfers may not run now, such as "Waiting for Wi-Fi". */
  holdReason(): string | undefined;
  /** Brings `holdReason` up to date after a failure, which may have been the network going. */
  checkConnection(stop: AbortSignal): Promise<void>;
}

function wait(ms: number, stop: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(end, ms);
    function end(): void {
      clearTimeout(timer);
      stop.removeEventListener('abort', end);
      resolve();
    }
    stop.addEventListener('abort', end);
    if (stop.aborted) end();
  });
}

/** Tries until the download is done, has failed five times running with no progress, or must wait. */
export async function keepTrying(
  tools: TryTools,
  current: () => Download | undefined,
  log: TransferLog,
  stop: AbortSignal,
): Promise<Pick<Download, 'state' | 'reason'>> {
  let fruitless = 0;
  function advanced(bytesDone: number): Promise<void> {
    fruitless = 0;
    return log.advanced(bytesDone);
  }
  for (let download; !stop.aborted && (download = current());) {
    try {
      fruitless++;
      await transfer(tools, download, { ...log, advanced }, stop);
      return { state: 'done', reason: undefined };
    } catch (error) {
      if (stop.aborted) break;
      if (error instanceof LastingFailure || !isTemporary(error))
        return { state: 'failed', reason: (error as Error).message };
      await tools.checkConnection(stop);
      if (stop.aborted || tools.holdReason()) break;
      if (fruitless >= MAX_TRIES) return { state: 'failed', reason: `Failed after ${MAX_TRIES} tries` };
      await log.record({ reason: 'Interrupted. Trying again' });
      await wait(tools.firstBackoffMs * 2 ** fruitless, stop);
    }
  }
  return { state: 'queued', reason: undefined };
}
