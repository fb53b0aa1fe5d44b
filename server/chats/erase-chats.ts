import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { ServerContext } from '@/server/context';
import { voiceFolderOf } from './voice-notes';

const MESSAGES_AT_ONCE = 2000;

/** A chat has two people, so it goes whole when either does. */
export async function eraseChatsOf({ db, media }: ServerContext, userId: string): Promise<void> {
  const chats = await db
    .selectFrom('chats')
    .select(['id', 'lastSeq'])
    .where((eb) => eb.or({ userA: userId, userB: userId }))
    .execute();
  for (const { id, lastSeq } of chats) {
    await media.remove(voiceFolderOf(id));
    // In parts, since SQLite holds up every other call while it deletes.
    for (let seq = MESSAGES_AT_ONCE; seq < lastSeq; seq += MESSAGES_AT_ONCE) {
      await db.deleteFrom('messages').where('chatId', '=', id).where('seq', '<=', seq).execute();
      await letOthersRun();
    }
    await db.deleteFrom('chats').where('id', '=', id).execute();
  }
}
