import { tasteFrom, type Taste, type TasteSignal } from '@/rules/recommendations';
import type { ServerContext } from '@/server/context';
import type { Db } from '@/server/db/schema';

/** The newest ones, so that a keen reel watcher's request costs no more than anyone's. */
const LIKES_COUNTED = 200;

async function chosenGenres(db: Db, userId: string): Promise<TasteSignal[]> {
  const user = await db.selectFrom('users').select('genres').where('id', '=', userId).executeTakeFirst();
  const genres: string[] = JSON.parse(user?.genres ?? '[]');
  return genres.map((genre) => ({ kind: 'chosen', genres: [genre] }));
}

async function watchedTitles(db: Db, userId: string): Promise<TasteSignal[]> {
  const rows = await db
    .selectFrom('libraryEntries as entry')
    .innerJoin('titles', 'titles.id', 'entry.titleId')
    .select(['entry.status', 'titles.genres'])
    .where('entry.userId', '=', userId)
    .orderBy('entry.titleId')
    .execute();
  return rows.flatMap(({ status, genres }) =>
    status === 'planned' ? [] : { kind: status, genres: JSON.parse(genres) },
  );
}

async function likedReels(db: Db, userId: string): Promise<TasteSignal[]> {
  const rows = await db
    .selectFrom('reelInteractions')
    .innerJoin('reels', 'reels.id', 'reelInteractions.reelId')
    .innerJoin('titles', 'titles.id', 'reels.titleId')
    .select('titles.genres')
    .where('userId', '=', userId)
    .where('liked', '=', 1)
    .orderBy('seenAt', 'desc')
    .orderBy('reelId', 'desc')
    .limit(LIKES_COUNTED)
    .execute();
  return rows.map(({ genres }) => ({ kind: 'liked', genres: JSON.parse(genres) }));
}

/** Made only from what this user chose, watched and liked: what others watch is no input. */
export async function tasteOf({ db }: ServerContext, userId: string): Promise<Taste> {
  const signals = await Promise.all([
    chosenGenres(db, userId),
    watchedTitles(db, userId),
    likedReels(db, userId),
  ]);
  return tasteFrom(signals.flat());
}
