import { z } from 'zod';
import { placeAfter } from '@/rules/library';
import { nameRelease } from '@/rules/release-wording';
import { MINUTE_MS } from '@/rules/time';
import type { EpisodeAlert } from '@/types/alerts';
import { scheduleItemSchema, type ScheduleItem } from '@/types/schedule';
import { accountStorage } from './account-storage';
import { accountWrites } from './account-writes';
import { UnreachableError } from './api-client';
import { notifier } from './device/notifier';
import { fetchUpcoming } from './schedule-api';
import { sessionState } from './session';
import { readStored } from './stored-json';
import { takeTurns } from './turns';

const QUIET_AFTER_REMINDER_MS = 10 * MINUTE_MS;
const STORAGE_NAME = 'reminders';
const UPCOMING_NAME = 'upcoming-releases';

const plannedSchema = z.array(z.object({ titleId: z.string(), audio: z.string(), at: z.number() }));
type Planned = z.infer<typeof plannedSchema>;

async function recentlyFired(userId: string): Promise<Planned> {
  const stored = await accountStorage(userId).getItem(STORAGE_NAME);
  const planned = readStored(stored, plannedSchema) ?? [];
  return planned.filter(({ at }) => at <= Date.now() && Date.now() - at < QUIET_AFTER_REMINDER_MS);
}

export async function wasJustReminded(userId: string, { titleId, audio }: EpisodeAlert): Promise<boolean> {
  return (await recentlyFired(userId)).some((fired) => fired.titleId === titleId && fired.audio === audio);
}

/** Offline, the last answer stands in, so that a bell turned off there still withdraws its reminders. */
async function readUpcoming(userId: string): Promise<ScheduleItem[]> {
  try {
    return await fetchUpcoming();
  } catch (error) {
    const kept = readStored(await accountStorage(userId).getItem(UPCOMING_NAME), z.array(scheduleItemSchema));
    if (error instanceof UnreachableError && kept) return kept;
    throw error;
  }
}

async function replan(userId: string): Promise<void> {
  const upcoming = (await notifier.permission()) === 'granted' ? await readUpcoming(userId) : [];
  if (sessionState.getState().account?.id !== userId) return;
  const { outbox, library } = accountWrites(userId);
  await outbox.ready;
  function stillRings({ titleId, libraryStatus }: ScheduleItem): boolean {
    const changes = library.state.getState().waiting.filter((change) => change.titleId === titleId);
    return placeAfter({ status: libraryStatus ?? 'planned', notify: true }, changes)?.notify ?? false;
  }
  const coming = upcoming
    .filter(stillRings)
    .map((item) => ({ ...item, at: Date.parse(item.airsAt) }))
    .filter(({ at }) => at > Date.now());
  await notifier.replaceReminders(
    coming.map((item) => ({
      id: `reminder:${item.titleId}:${item.audio}:${item.at}`,
      title: item.titleName,
      // The media may be late, so a reminder promises nothing.
      body: `${nameRelease(item)} is scheduled for now.`,
      page: `/title/${item.titleId}`,
      at: item.at,
    })),
  );
  const planned = plannedSchema.parse([...(await recentlyFired(userId)), ...coming]);
  await accountStorage(userId).setItem(STORAGE_NAME, JSON.stringify(planned));
  await accountStorage(userId).setItem(UPCOMING_NAME, JSON.stringify(upcoming));
}

/** One change at a time, so that a slow older plan cannot overwrite a newer one. */
const inTurn = takeTurns();

export function redoReminders(userId: string): Promise<void> {
  return inTurn(() => replan(userId));
}

export function clearNotifications(): Promise<void> {
  return inTurn(async () => {
    await notifier.replaceReminders([]);
    await notifier.dismissAll();
  });
}
