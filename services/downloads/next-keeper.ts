import { z } from 'zod';
import { isWatchedToVeryEnd, NEXT_COUNT, stillToDownload } from '@/rules/download-picks';
import { countsTowardsLimit, roomLeft } from '@/rules/downloads';
import type { KeyValueStorage } from '@/services/account-storage';
import { isTemporary } from '@/services/api-client';
import { readStored } from '@/services/stored-json';
import { takeTurns } from '@/services/turns';
import type { TitleDetail } from '@/types/catalogue';
import type { Download, DownloadRequest } from '@/types/downloads';
import type { Progress } from '@/types/progress';
import type { EpisodeSummary } from '@/types/titles';
import type { DownloadEngine } from './engine';

const FOLLOWED_NAME = 'download-followed-titles';
/** For each title that the viewer has caught up with: the episode number after which a release is new. */
const followedSchema = z.record(z.string(), z.number());

export interface NextKeeperOptions {
  engine: DownloadEngine;
  storage: KeyValueStorage;
  playingId(): string | undefined;
  /** Also brings `progressOf` up to date for the title's episodes. */
  loadTitle(titleId: string): Promise<TitleDetail>;
  progressOf(episodeId: string): Progress | undefined;
  requestFor(title: TitleDetail, episode: EpisodeSummary): DownloadRequest;
}

/** "Keep the next episode ready". It deletes nothing unless the server has answered. */
export interface NextKeeper {
  /** Replaces what has been watched to its very end, and fetches new releases. Safe to call at any time. */
  catchUp(): Promise<void>;
  forgetTitles(): Promise<void>;
  stop(): void;
}

export function createNextKeeper(options: NextKeeperOptions): NextKeeper {
  const { engine, storage, progressOf } = options;
  const inTurn = takeTurns();
  let isStopped = false;

  const unlessStopped = (work: () => Promise<void>): Promise<void> =>
    inTurn(async () => (isStopped ? undefined : work()));

  const finished = (): Download[] =>
    engine
      .list()
      .filter(({ episode }) => episode.id !== options.playingId())
      .filter((download) => isWatchedToVeryEnd(download, progressOf(download.episode.id)));

  /** Returns the number after which to follow the title, if it is to be followed. */
  async function tend(title: TitleDetail, followedAfter: number | undefined): Promise<number | undefined> {
    const saved = title.episodes.flatMap(({ id }) => progressOf(id) ?? []);
    const wantedAfter = (number: number): EpisodeSummary[] =>
      stillToDownload(title.episodes, saved, engine.list()).filter((episode) => episode.number > number);
    const ofTitle = (download: Download): boolean => download.title.id === title.id;
    const newest = Math.max(0, ...title.episodes.map(({ number }) => number));
    let after = followedAfter;

    for (const { episode } of finished().filter(ofTitle)) {
      const [next] = wantedAfter(episode.number);
      if (!next) after = Math.max(after ?? 0, newest);
      // The newest episode stays until there is one to take its place.
      if (episode.number >= newest) continue;
      await engine.remove(episode.id);
      if (next && roomLeft(engine.list()) > 0) await engine.add(options.requestFor(title, next));
    }
    if (after === undefined) return undefined;

    for (const release of wantedAfter(after)) {
      const isPilingUp = engine.list().filter(ofTitle).filter(countsTowardsLimit).length >= NEXT_COUNT;
      if (isPilingUp || roomLeft(engine.list()) === 0) break;
      await engine.add(options.requestFor(title, release));
    }
    // A release is fetched once, so one that the viewer deletes stays deleted.
    after = Math.max(
      after,
      ...engine
        .list()
        .filter(ofTitle)
        .map(({ episode }) => episode.number),
    );
    return title.status === 'finished' && after >= (title.episodeCount ?? newest) ? undefined : after;
  }

  async function catchUp(): Promise<void> {
    const followed = readStored(await storage.getItem(FOLLOWED_NAME), followedSchema) ?? {};
    // With no progress at hand, as when woken without screens, a download may have been finished elsewhere.
    const unknown = engine.list().filter(({ state, episode }) => state === 'done' && !progressOf(episode.id));
    const titleIds = [...finished(), ...unknown].map(({ title }) => title.id);
    for (const titleId of new Set([...titleIds, ...Object.keys(followed)])) {
      // A title that has left the catalogue is no longer followed.
      const title = await options
        .loadTitle(titleId)
        .catch((error) => (isTemporary(error) ? Promise.reject(error) : undefined));
      if (isStopped) return;
      const after = title && (await tend(title, followed[titleId]));
      if (after === undefined) delete followed[titleId];
      else followed[titleId] = after;
      await storage.setItem(FOLLOWED_NAME, JSON.stringify(followed));
    }
  }

  return {
    catchUp: () => unlessStopped(catchUp),
    forgetTitles: () => unlessStopped(() => storage.removeItem(FOLLOWED_NAME)),
    stop: () => void (isStopped = true),
  };
}
