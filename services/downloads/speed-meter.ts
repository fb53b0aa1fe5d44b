const WINDOW_MS = 10_000;
const SHORTEST_SPAN_MS = 500;

export interface SpeedMeter {
  reached(bytesDone: number): void;
  /** Over the last 10 s, so it falls to nothing in a stall. Undefined until there is enough to go by. */
  bytesPerSec(): number | undefined;
}

export function createSpeedMeter(now: () => number): SpeedMeter {
  const samples: { at: number; bytesDone: number }[] = [];
  function forgetOld(): void {
    while (samples[1] && samples[1].at < now() - WINDOW_MS) samples.shift();
  }
  return {
    reached(bytesDone) {
      // The file changed on the server, and began again.
      if (bytesDone < (samples.at(-1)?.bytesDone ?? 0)) samples.length = 0;
      samples.push({ at: now(), bytesDone });
      forgetOld();
    },
    bytesPerSec() {
      forgetOld();
      const [first, last] = [samples[0], samples.at(-1)];
      if (!first || !last || now() - first.at < SHORTEST_SPAN_MS) return undefined;
      return (1000 * (last.bytesDone - first.bytesDone)) / (now() - first.at);
    },
  };
}
