import type { Generated, Selectable } from 'kysely';
import { belongsTo, defaulting, primary, required } from '@/server/db/columns';
import type { Db, Flag } from '@/server/db/schema';
import type { ThemeChoice } from '@/types/accounts';
import type { Audio, Quality } from '@/types/common';
import type { ReportReason } from '@/types/reports';

interface UsersTable {
  id: string;
  email: string;
  emailProvedAt: number | null;
  username: string;
  /** The username in lower case, which is what must be unique. */
  usernameKey: string;
  passwordHash: string | null;
  avatarKey: string | null;
  birthYear: number;
  role: Generated<'user' | 'staff'>;
  state: Generated<'active' | 'suspended' | 'deleted'>;
  suspendedAt: number | null;
  suspendedFor: ReportReason | null;
  theme: Generated<ThemeChoice>;
  timezone: string;
  audio: Generated<Audio>;
  quality: Generated<Quality>;
  subtitleLang: string | null;
  genres: Generated<string>;
  episodeAlerts: Generated<Flag>;
  chatAlerts: Generated<Flag>;
  xp: Generated<number>;
  streakDays: Generated<number>;
  lastWatchDate: string | null;
  createdAt: number;
}
export type UserRow = Selectable<UsersTable>;

declare module '@/server/db/schema' {
  interface Tables {
    users: UsersTable;
    /** One sign-in on one device. `generation` counts its refresh tokens. */
    sessions: { id: string; userId: string; generation: number; expiresAt: number };
    magicLinks: { tokenHash: string; email: string; expiresAt: number };
  }
}

export async function up(db: Db): Promise<void> {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('emailProvedAt', 'bigint')
    .addColumn('username', 'text', required)
    .addColumn('usernameKey', 'text', (column) => column.notNull().unique())
    .addColumn('passwordHash', 'text')
    .addColumn('avatarKey', 'text')
    .addColumn('birthYear', 'integer', required)
    .addColumn('role', 'text', defaulting('user'))
    .addColumn('state', 'text', defaulting('active'))
    .addColumn('theme', 'text', defaulting('system'))
    .addColumn('timezone', 'text', required)
    .addColumn('audio', 'text', defaulting('sub'))
    .addColumn('quality', 'text', defaulting('auto'))
    .addColumn('subtitleLang', 'text')
    .addColumn('genres', 'text', defaulting('[]'))
    .addColumn('episodeAlerts', 'integer', defaulting(1))
    .addColumn('chatAlerts', 'integer', defaulting(1))
    .addColumn('xp', 'integer', defaulting(0))
    .addColumn('streakDays', 'integer', defaulting(0))
    .addColumn('lastWatchDate', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('generation', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
  await db.schema
    .createTable('magicLinks')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('email', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
}
