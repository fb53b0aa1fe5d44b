import type { ServerContext } from '@/server/context';
import type { Trx } from '@/server/db/schema';
import { savePicture } from '@/server/storage/pictures';
import { removeFilesAfterCommit, removeFilesNow } from '@/server/storage/remove-files';
import { signInAgain } from './authenticate';
import { lockUser } from './users';

const AVATAR_SHAPE = { width: 256, height: 256, fit: 'cover' } as const;

/** Returns the key that was replaced, whose file the caller removes. */
export async function swapAvatar(trx: Trx, userId: string, avatarKey: string | null): Promise<string | null> {
  const user = (await lockUser(trx, userId)) ?? signInAgain();
  await trx.updateTable('users').set({ avatarKey }).where('id', '=', userId).execute();
  return user.avatarKey;
}

/** With no picture, removes the avatar. */
export async function setAvatar(context: ServerContext, userId: string, picture?: Uint8Array): Promise<void> {
  const key = picture ? await savePicture(context, 'avatars', picture, AVATAR_SHAPE) : null;
  let unusedKey = key;
  try {
    unusedKey = await context.db.transaction().execute(async (trx) => {
      const oldKey = await swapAvatar(trx, userId, key);
      await removeFilesAfterCommit(context, trx, [oldKey]);
      return oldKey;
    });
  } finally {
    await removeFilesNow(context, [unusedKey]);
  }
}
