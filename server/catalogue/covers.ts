import type { ServerContext } from '@/server/context';
import { locked } from '@/server/db/portable';
import { savePicture, type PictureShape } from '@/server/storage/pictures';
import { notFound } from '@/types/refusal';
import { withStaffEdits } from './save-titles';

const COVER_SHAPE: PictureShape = { width: 600, height: 900, fit: 'inside' };

export function saveCover(context: ServerContext, content: Uint8Array): Promise<string> {
  return savePicture(context, 'covers', content, COVER_SHAPE);
}

export async function replaceCoverAsStaff(
  context: ServerContext,
  id: string,
  content: Uint8Array,
): Promise<void> {
  const coverKey = await saveCover(context, content);
  let unusedKey: string | null = coverKey;
  try {
    unusedKey = await context.db.transaction().execute(async (trx) => {
      const query = trx.selectFrom('titles').select(['coverKey', 'staffEdited']).where('id', '=', id);
      const title = (await locked(trx, query).executeTakeFirst()) ?? notFound('title');
      const staffEdited = withStaffEdits(title.staffEdited, ['coverKey', 'coverSource']);
      await trx
        .updateTable('titles')
        .set({ coverKey, coverSource: null, staffEdited })
        .where('id', '=', id)
        .execute();
      return title.coverKey;
    });
  } finally {
    if (unusedKey) await context.media.remove(unusedKey);
  }
}
