import { isPastThreshold, openingPoint } from '@/rules/progress';
import type { PlayedEpisode, ProgressLedger } from './progress-ledger';

const SEND_EVERY_MS = 10_000;
/** A paused player's reports differ by less than this. */
const STILL_SEC = 0.5;
const WORTH_A_JUMP_SEC = 15;

/** Saves one sitting with one episode. */
export interface PlaybackRecorder {
  episodeId: string;
  start: { positionSec: number; offerChoices: boolean };
  moved(episodeId: string, positionSec: number): Promise<void>;
  /** Another device's position that is worth offering. */
  elsewhereSec(): number | undefined;
  dismissElsewhere(): void;
}

export async function startRecording(
  ledger: ProgressLedger,
  episode: PlayedEpisode,
  now: () => number = Date.now,
): Promise<PlaybackRecorder> {
  const { progress, basedOn } = await ledger.open(episode);
  const start = openingPoint(progress.positionSec, episode.durationSec);
  let lastSec = start.positionSec;
  let sentAt = -Infinity;

  function elsewhereSec(): number | undefined {
    const { rows, declined } = ledger.state.getState();
    const row = rows[episode.id];
    if (!row) return undefined;
    const movedElsewhere =
      row.deviceId !== ledger.deviceId() && Date.parse(row.updatedAt) > Date.parse(progress.updatedAt);
    const offer = movedElsewhere ? row.positionSec : row.displacedSec;
    const isWorthIt = offer && offer !== declined[episode.id] && Math.abs(offer - lastSec) > WORTH_A_JUMP_SEC;
    return isWorthIt ? offer : undefined;
  }

  return {
    episodeId: episode.id,
    start,
    elsewhereSec,
    dismissElsewhere() {
      const offer = elsewhereSec();
      if (offer !== undefined) ledger.decline(episode.id, offer);
    },
    async moved(episodeId, positionSec) {
      // A late tick from the last source, or an idle player, says nothing about where the viewer is.
      const isReal = episodeId === episode.id && Number.isFinite(positionSec) && positionSec >= 0;
      if (!isReal || Math.abs(positionSec - lastSec) < STILL_SEC) return;
      const completes =
        isPastThreshold(positionSec, episode.durationSec) && !isPastThreshold(lastSec, episode.durationSec);
      const offer = elsewhereSec();
      lastSec = positionSec;
      // Having reached the offered place, by the button or by watching, the viewer is not offered it again.
      if (offer !== undefined && elsewhereSec() === undefined) ledger.decline(episode.id, offer);
      const isDue = completes || Math.abs(now() - sentAt) >= SEND_EVERY_MS;
      if (isDue) sentAt = now();
      await ledger.record(episode, positionSec, basedOn);
      if (isDue) await ledger.send();
    },
  };
}
