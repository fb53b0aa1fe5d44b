import type { ServerContext } from '@/server/context';
import type { Trx } from '@/server/db/schema';
import { notFound } from '@/types/refusal';
import type { ReportTarget } from '@/types/reports';
import { TARGET_NAMES } from '@/rules/report-wording';
import { swapAvatar } from '@/server/accounts/avatars';
import type { Removal, Reportable, ReportedContent } from './reportable';

/** Blocks are not consulted: blocking someone must not stop either from reporting the other. */
const profiles: Reportable = {
  read: ({ db }, _reporterId, id) =>
    db
      .selectFrom('users')
      .select(['id as authorId', 'username as text', 'avatarKey as mediaKey'])
      .where('id', '=', id)
      .executeTakeFirst(),
  async remove(_context, trx, id) {
    const oldKey = await swapAvatar(trx, id, null);
    return oldKey === null ? undefined : { mediaKeys: [oldKey], audience: 'everyone' };
  },
};

/** Several features may hold one type: reels and parties both have comments. */
function holdersOf(context: ServerContext, type: ReportTarget['targetType']): Reportable[] {
  return type === 'user'
    ? [profiles]
    : context.features.flatMap(({ reportable }) => reportable?.[type] ?? []);
}

export async function readTarget(
  context: ServerContext,
  reporterId: string,
  { targetType, targetId }: ReportTarget,
): Promise<ReportedContent> {
  for (const holder of holdersOf(context, targetType)) {
    const content = await holder.read(context, reporterId, targetId);
    if (content) return content;
  }
  return notFound(TARGET_NAMES[targetType]);
}

/** Undefined when it is already gone. */
export async function removeTarget(
  context: ServerContext,
  trx: Trx,
  { targetType, targetId }: ReportTarget,
): Promise<Removal | undefined> {
  for (const holder of holdersOf(context, targetType)) {
    const removal = await holder.remove(context, trx, targetId);
    if (removal) return removal;
  }
  return undefined;
}
