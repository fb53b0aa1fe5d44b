import type { z } from 'zod';
import type { ServerContext } from '@/server/context';
import { locked } from '@/server/db/portable';
import { notFound } from '@/types/refusal';
import type { releaseEditSchema } from '@/types/schedule';
import { markScheduleChanged, saveRelease } from './releases';

export function editRelease(
  context: ServerContext,
  titleId: string,
  edit: z.output<typeof releaseEditSchema>,
): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    const title = trx.selectFrom('titles').select('id').where('id', '=', titleId);
    if (!(await locked(trx, title).executeTakeFirst())) notFound('title');
    const airsAt = edit.airsAt === undefined ? undefined : Date.parse(edit.airsAt);
    await saveRelease(context, trx, { ...edit, titleId, airsAt }, 'staff');
    await markScheduleChanged(context, trx);
  });
}
