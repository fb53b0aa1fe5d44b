import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Candidate, CandidateGroup } from '@/rules/reel-feed';
import { MINUTE_MS } from '@/rules/time';
import { readCatalogueRevision } from '@/server/catalogue/revision';
import { perContext } from '@/server/context';
import type { Cursor } from '@/server/db/paging';
import { inChunks } from '@/server/db/portable';
import type { Db } from '@/server/db/schema';

const READ_SIZE = 2000;
/** Other servers' clocks and commits may lag, so each look goes back this far before the last one. */
const OVERLAP_MS = MINUTE_MS;

interface PooledTitle {
  /** JSON text, as stored. */
  genres: string;
}

interface PooledReel extends Candidate {
  title: PooledTitle;
}

interface Group extends CandidateGroup {
  reels: PooledReel[];
}

/**
 * What ranking needs of every live reel. It is only a cache of the table: it catches up before each
 * page, and the page's reels are read from the database, so every server gives the same feed.
 */
class CandidatePool {
  private readonly groupsByGenres = new Map<string, Group>();
  private readonly titles = new Map<string, PooledTitle>();
  private readonly reels = new Map<string, PooledReel>();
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
    const genresOfGone = [...gone].flatMap((id) => this.reels.get(id)?.title.genres ?? []);
    for (const group of new Set(genresOfGone.map((genres) => this.groupOf(genres))))
      group.reels = group.reels.filter(({ id }) => !gone.has(id));
    for (const id of gone) this.reels.delete(id);
  }

  private groupOf(genres: string): Group {
    if (!this.groupsByGenres.has(genres))
      this.groupsByGenres.set(genres, { genres: JSON.parse(genres), reels: [] });
    return this.groupsByGenres.get(genres)!;
  }

  /** Keeps the group oldest first, though a lagging server may deliver a reel after newer ones. */
  private file(reel: PooledReel): void {
    const { reels } = this.groupOf(reel.title.genres);
    reels.splice(reels.findLastIndex(({ liveAt }) => liveAt <= reel.liveAt) + 1, 0, reel);
  }

  /** Moves reels whose title's genres have changed, without reading any reel again. */
  private async followGenreChanges(): Promise<void> {
    const changes = new Map<PooledTitle, string>();
    for (const ids of inChunks([...this.titles.keys()])) {
      const rows = await this.db
        .selectFrom('titles')
        .select(['id', 'genres'])
        .where('id', 'in', ids)
        .execute();
      for (const { id, genres } of rows) {
        const title = this.titles.get(id)!;
        if (title.genres !== genres) changes.set(title, genres);
      }
      await yieldToRequests();
    }
    if (changes.size === 0) return;
    for (const [title, genres] of changes) title.genres = genres;
    this.groupsByGenres.clear();
    for (const reel of this.reels.values()) this.file(reel);
  }

  private async catchUp(): Promise<CandidateGroup[]> {
    const startedAt = this.now();
    const revision = await readCatalogueRevision(this.db);
    if (revision !== this.revision) await this.followGenreChanges();
    this.revision = revision;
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
      .select(['reels.id', 'reels.authorId', 'reels.liveAt', 'reels.titleId', 'titles.genres'])
      .where((eb) => eb(eb.refTuple('reels.liveAt', 'reels.id'), '>', eb.tuple(liveAt, id)))
      .where('reels.state', '=', 'live')
      .orderBy('reels.liveAt')
      .orderBy('reels.id')
      .limit(READ_SIZE)
      .$narrowType<{ liveAt: number }>()
      .execute();
    for (const row of rows) {
      if (this.reels.has(row.id)) continue;
      const title = this.titles.get(row.titleId) ?? { genres: row.genres };
      const reel = { id: row.id, authorId: row.authorId, liveAt: row.liveAt, title };
      this.titles.set(row.titleId, title);
      this.reels.set(row.id, reel);
      this.file(reel);
    }
    const last = rows[READ_SIZE - 1];
    return last && [last.liveAt, last.id];
  }
}

export const candidatePool = perContext(({ db, now }) => new CandidatePool(db, now));
