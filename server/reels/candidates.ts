import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Candidate, CandidateGroup } from '@/rules/reel-feed';
import { MINUTE_MS } from '@/rules/time';
import { readCatalogueRevision } from '@/server/catalogue/revision';
import { perContext } from '@/server/context';
import type { Cursor } from '@/server/db/paging';
import type { Db } from '@/server/db/schema';

const READ_SIZE = 2000;
/** Other servers' clocks and commits may lag, so each look goes back this far before the last one. */
const OVERLAP_MS = MINUTE_MS;

interface Group extends CandidateGroup {
  reels: Candidate[];
}

/**
 * What ranking needs of every live reel. It is only a cache of the table: it catches up before each
 * page, and the page's reels are read from the database, so every server gives the same feed.
 */
class CandidatePool {
  private readonly groupsByGenres = new Map<string, Group>();
  private readonly groupsByReel = new Map<string, Group>();
  private lookedAt?: number;
  private revision?: string;
  private lastLook: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly db: Db,
    private readonly now: () => number,
  ) {}

  /** Looks take turns, so that none answers from a pool that is half read. */
  current(): Promise<CandidateGroup[]> {
    const look = this.lastLook.then(() => this.catchUp());
    this.lastLook = look.catch(() => undefined);
    return look;
  }

  /** Drops those of these reels that are no longer live. */
  async prune(ids: string[]): Promise<void> {
    const live = await this.db
      .selectFrom('reels')
      .select('id')
      .where('id', 'in', ids)
      .where('state', '=', 'live')
      .execute();
    const gone = new Set(ids);
    for (const { id } of live) gone.delete(id);
    for (const group of new Set([...gone].map((id) => this.groupsByReel.get(id))))
      if (group) group.reels = group.reels.filter(({ id }) => !gone.has(id));
    for (const id of gone) this.groupsByReel.delete(id);
  }

  private async catchUp(): Promise<CandidateGroup[]> {
    const startedAt = this.now();
    const revision = await readCatalogueRevision(this.db);
    if (revision !== this.revision) {
      // A title's genres may have changed.
      this.groupsByGenres.clear();
      this.groupsByReel.clear();
      this.lookedAt = undefined;
      this.revision = revision;
    }
    const since = this.lookedAt === undefined ? 0 : Math.min(this.lookedAt, startedAt) - OVERLAP_MS;
    for (let next = await this.readAfter([since, '']); next; next = await this.readAfter(next))
      await yieldToRequests();
    this.lookedAt = startedAt;
    return [...this.groupsByGenres.values()];
  }

  /** Returns where to go on from, if there may be more. */
  private async readAfter([liveAt, id]: Cursor): Promise<Cursor | undefined> {
    const rows = await this.db
      .selectFrom('reels')
      .innerJoin('titles', 'titles.id', 'reels.titleId')
      .select(['reels.id', 'reels.authorId', 'reels.liveAt', 'titles.genres'])
      .where((eb) => eb(eb.refTuple('reels.liveAt', 'reels.id'), '>', eb.tuple(liveAt, id)))
      .where('reels.state', '=', 'live')
      .orderBy('reels.liveAt')
      .orderBy('reels.id')
      .limit(READ_SIZE)
      .$narrowType<{ liveAt: number }>()
      .execute();
    for (const row of rows) {
      if (this.groupsByReel.has(row.id)) continue;
      const group: Group = this.groupsByGenres.get(row.genres) ?? {
        genres: JSON.parse(row.genres),
        reels: [],
      };
      group.reels.push({ id: row.id, authorId: row.authorId, liveAt: row.liveAt });
      this.groupsByGenres.set(row.genres, group);
      this.groupsByReel.set(row.id, group);
    }
    const last = rows[READ_SIZE - 1];
    return last && [last.liveAt, last.id];
  }
}

export const candidatePool = perContext(({ db, now }) => new CandidatePool(db, now));
