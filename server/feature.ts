import type { Command } from 'commander';
import type { Audio } from '@/types/common';
import type { ContentType } from '@/types/reports';
import type { CommandRunner } from './cli/command-runner';
import type { ServerContext } from './context';
import type { Trx } from './db/schema';
import type { Router } from './http/router';
import type { PictureOptions } from './imports/copy-pictures';
import type { SourceRecord } from './imports/read-records';
import type { AnyJob } from './jobs/job';
import type { SocketRouter } from './realtime/socket-router';
import type { Reportable } from './safety/reportable';

/** Episodes of one title that became playable together in one audio. */
export interface Publication {
  titleId: string;
  audio: Audio;
  episodes: { id: string; number: number }[];
}

/** A viewer's playback was past an episode's threshold at `at`. */
export interface Completion {
  userId: string;
  episodeId: string;
  at: number;
}

/** What one feature folder adds to the server, and the moments it wants to hear about. */
export interface Feature {
  routes?(router: Router, context: ServerContext): void;
  sockets?(router: SocketRouter, context: ServerContext): void;
  jobs?: AnyJob[];
  commands?(program: Command, run: CommandRunner): void;
  /** Brings what the feature keeps in memory up to date, so that no caller has to wait for that. Runs often. */
  warmUp?(context: ServerContext): Promise<unknown>;
  /** Runs once on a new database, in the order of server/features.ts. */
  addDemo?(context: ServerContext): Promise<void>;
  /** Runs inside the transaction that makes the episodes playable. */
  onPublished?(context: ServerContext, trx: Trx, publication: Publication): Promise<void>;
  /** Runs once the episodes' rows are gone, to remove the files that were made from them. */
  onEpisodesRemoved?(context: ServerContext, episodeIds: string[]): Promise<void>;
  /** Runs inside an import's transaction, once its titles are saved. May return a line for the summary. */
  onTitlesImported?(context: ServerContext, trx: Trx, records: SourceRecord[]): Promise<string | void>;
  /** Runs once an import has committed, for work too slow to hold a transaction. Returns summary lines. */
  afterTitlesImported?(
    context: ServerContext,
    records: SourceRecord[],
    options: PictureOptions,
  ): Promise<string[]>;
  /** When media added with no time of its own should come out, if this feature knows. */
  releaseTimeOf?(
    context: ServerContext,
    trx: Trx,
    episode: { titleId: string; number: number; audio: Audio },
  ): Promise<number | undefined>;
  /** Runs after each such progress write has been committed, so many times for one viewing. */
  onEpisodeCompleted?(context: ServerContext, completion: Completion): Promise<void>;
  /** The kinds of members' content that this feature holds. */
  reportable?: Partial<Record<ContentType, Reportable>>;
  /** Runs after a block or an unfriending has been committed. */
  onFriendshipEnded?(context: ServerContext, userId: string, otherId: string): Promise<void>;
  /** Runs after a suspension has been committed. */
  onSuspended?(context: ServerContext, userId: string): Promise<void>;
  /** Removes what deleting the user's row would not, such as files. May run more than once. */
  eraseUser?(context: ServerContext, userId: string): Promise<void>;
}
