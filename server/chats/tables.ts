import { sql, type Generated, type Selectable } from 'kysely';
import { belongsTo, defaulting, primary, required } from '@/server/db/columns';
import type { Db, Flag } from '@/server/db/schema';
import type { Message } from '@/types/chats';

interface MessagesTable {
  id: string;
  chatId: string;
  seq: number;
  senderId: string;
  clientId: string;
  type: Message['type'];
  state: Generated<Message['state']>;
  text: string | null;
  voiceKey: string | null;
  durationSec: number | null;
  /** An episode or a reel, which may since have gone. */
  refId: string | null;
  createdAt: number;
}
export type MessageRow = Selectable<MessagesTable>;

declare module '@/server/db/schema' {
  interface Tables {
    /** One row a pair, with the ids in the order that `orderedPair` gives. */
    chats: { id: string; userA: string; userB: string; lastSeq: Generated<number> };
    /** One user's side of a chat. `unread` is kept as a counter, so that no list counts messages. */
    chatMembers: {
      chatId: string;
      userId: string;
      otherId: string;
      muted: Generated<Flag>;
      unread: Generated<number>;
      clearedSeq: Generated<number>;
      clearedAt: number | null;
      activeAt: number;
    };
    messages: MessagesTable;
  }
}

export async function up(db: Db): Promise<void> {
  await db.schema
    .createTable('chats')
    .addColumn('id', 'text', primary)
    .addColumn('userA', 'text', belongsTo('users'))
    .addColumn('userB', 'text', belongsTo('users'))
    .addColumn('lastSeq', 'integer', defaulting(0))
    .addUniqueConstraint('oneChatPerPair', ['userA', 'userB'])
    .execute();
  await db.schema.createIndex('chatsByUserB').on('chats').column('userB').execute();
  await db.schema
    .createTable('chatMembers')
    .addColumn('chatId', 'text', belongsTo('chats'))
    .addColumn('userId', 'text', belongsTo('users'))
    // Goes with the chat, which belongs to both users.
    .addColumn('otherId', 'text', required)
    .addColumn('muted', 'integer', defaulting(0))
    .addColumn('unread', 'integer', defaulting(0))
    .addColumn('clearedSeq', 'integer', defaulting(0))
    .addColumn('clearedAt', 'bigint')
    .addColumn('activeAt', 'bigint', required)
    .addPrimaryKeyConstraint('oneSidePerChatMember', ['chatId', 'userId'])
    .execute();
  await db.schema
    .createIndex('chatsByActivity')
    .on('chatMembers')
    .columns(['userId', 'activeAt', 'chatId'])
    .execute();
  await db.schema
    .createIndex('unreadChats')
    .on('chatMembers')
    .column('userId')
    .where(sql.ref('unread'), '>', 0)
    .execute();
  await db.schema
    .createTable('messages')
    .addColumn('id', 'text', primary)
    .addColumn('chatId', 'text', belongsTo('chats'))
    .addColumn('seq', 'bigint', required)
    .addColumn('senderId', 'text', belongsTo('users'))
    .addColumn('clientId', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('state', 'text', defaulting('live'))
    .addColumn('text', 'text')
    .addColumn('voiceKey', 'text')
    .addColumn('durationSec', 'integer')
    .addColumn('refId', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('oneMessagePerPlace', ['chatId', 'seq'])
    .addUniqueConstraint('oneMessagePerClientId', ['senderId', 'chatId', 'clientId'])
    .execute();
}
