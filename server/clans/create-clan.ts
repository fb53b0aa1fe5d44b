import { randomUUID } from 'node:crypto';
import { searchKey } from '@/rules/search-text';
import { listGenres } from '@/server/catalogue/browse';
import { loadTitleSummaries } from '@/server/catalogue/title-summaries';
import type { ServerContext } from '@/server/context';
import type { Clan, ClanDraft } from '@/types/clans';
import { RefusalError } from '@/types/refusal';
import { announceClan } from './access';
import { clanWordsOf, loadClan } from './directory';
import { holdAccount, seatMember } from './membership';

type Topic = Pick<Clan, 'titleId' | 'genre'> & { label: string };

/** Keeps only the link that the clan's type calls for. */
async function topicOf(context: ServerContext, draft: ClanDraft): Promise<Topic> {
  if (draft.type === 'series') {
    const [title] = (await loadTitleSummaries(context, [draft.titleId ?? ''])).values();
    if (!title) throw new RefusalError('invalid', 'That title is not in the catalogue.', 'titleId');
    return { titleId: title.id, genre: null, label: title.name };
  }
  if (draft.type === 'genre') {
    const genre = (await listGenres(context)).find(
      (known) => searchKey(known) === searchKey(draft.genre ?? ''),
    );
    if (!genre) throw new RefusalError('invalid', 'That genre is not in the catalogue.', 'genre');
    return { titleId: null, genre, label: genre };
  }
  return { titleId: null, genre: null, label: '' };
}

export async function createClan(context: ServerContext, userId: string, draft: ClanDraft): Promise<Clan> {
  const { label, ...links } = await topicOf(context, draft);
  const { name, type } = draft;
  const clanId = randomUUID();
  const createdAt = context.now();
  const words = clanWordsOf(`${name} ${label}`).map((word) => ({ clanId, word }));
  await context.db.transaction().execute(async (trx) => {
    await holdAccount(trx, userId);
    await trx
      .insertInto('clans')
      .values({ id: clanId, name, type, ...links, ownerId: userId, memberCount: 0, createdAt })
      .execute();
    if (words.length > 0) await trx.insertInto('clanWords').values(words).execute();
    await seatMember(trx, { clanId, userId }, 'owner', createdAt);
  });
  announceClan(context, clanId, userId);
  return loadClan(context, userId, clanId);
}
