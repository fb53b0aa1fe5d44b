/** The device's clock, corrected by what the server's answers say the time is. */
export interface ServerClock {
  now(): number;
  observe(serverTime: number, sentAt: number, receivedAt: number): void;
}

export function createServerClock(
  deviceNow: () => number = Date.now,
  saved: { offsetMs: number; save(offsetMs: number): void } = { offsetMs: 0, save: () => undefined },
): ServerClock {
  return {
    now: () => deviceNow() + saved.offsetMs,
    observe(serverTime, sentAt, receivedAt) {
      // The server read its clock at some moment of the round trip, so the offset lies in this range.
      // Moving no further than into it keeps a slow answer from spoiling a good measurement.
      const offsetMs = Math.min(Math.max(saved.offsetMs, serverTime - receivedAt), serverTime - sentAt);
      if (offsetMs === saved.offsetMs) return;
      saved.offsetMs = offsetMs;
      saved.save(offsetMs);
    },
  };
}
