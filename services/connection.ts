import { createStore } from 'zustand/vanilla';

export interface Connection {
  /** Judged from real requests: false when there is no network, or our server does not answer on it. */
  isOnline: boolean;
  isCellular: boolean;
  /** How many reads have been waiting long enough to call the server slow. */
  slowReads: number;
  /** The server's time at the last successful signed-in call since launch. */
  lastContactAt: number | null;
}

export const connectionState = createStore<Connection>(() => ({
  isOnline: true,
  isCellular: false,
  slowReads: 0,
  lastContactAt: null,
}));

const SLOW_AFTER_MS = 3000;

export async function noticeIfSlow<Result>(read: Promise<Result>): Promise<Result> {
  const count = (change: number): void =>
    connectionState.setState(({ slowReads }) => ({ slowReads: slowReads + change }));
  let isSlow = false;
  const timer = setTimeout(() => {
    isSlow = true;
    count(1);
  }, SLOW_AFTER_MS);
  try {
    return await read;
  } finally {
    clearTimeout(timer);
    if (isSlow) count(-1);
  }
}
