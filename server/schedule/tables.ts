import { belongsTo, primary, required } from '@/server/db/columns';
import type { Db, Flag } from '@/server/db/schema';
import type { Audio } from '@/types/common';

export interface ReleaseKey {
  titleId: string;
  episode: number;
  audio: Audio;
}

export interface ReleaseRow extends ReleaseKey {
  airsAt: number;
  standing: 'on' | 'postponed' | 'cancelled';
  note: string | null;
  /** An import leaves such a release alone. */
  staffEdited: Flag;
  /** Counts changes, so that a calendar takes the newer event. */
  revision: number;
}

export interface AnnouncementRow {
  id: string;
  titleId: string;
  audio: Audio;
  episodes: string;
  /** Set where only the dub is new. */
  dubViewersOnly: Flag;
  createdAt: number;
  /** Followers are told in the order of their ids; this is the last one told. */
  toldUpTo: string;
}

declare module '@/server/db/schema' {
  interface Tables {
    releases: ReleaseRow;
    /** The times that a release was delayed from. */
    releaseDelays: ReleaseKey & { wasAt: number };
    /** Outlives the episode, so that adding it again alerts nobody. */
    announcedEpisodes: ReleaseKey;
    announcements: AnnouncementRow;
    alerts: { userId: string; announcementId: string };
    pushTokens: { sessionId: string; token: string; platform: string; registeredAt: number };
    alertDeliveries: { sessionId: string; announcementId: string };
    calendarLinks: { userId: string; token: string };
  }
}

export const RELEASE_KEY = ['titleId', 'episode', 'audio'] as const;

export async function up(db: Db): Promise<void> {
  const keyedByRelease = (table: string) =>
    db.schema
      .createTable(table)
      .addColumn('titleId', 'text', belongsTo('titles'))
      .addColumn('episode', 'double precision', required)
      .addColumn('audio', 'text', required);
  await keyedByRelease('releases')
    .addColumn('airsAt', 'bigint', required)
    .addColumn('standing', 'text', required)
    .addColumn('note', 'text')
    .addColumn('staffEdited', 'integer', required)
    .addColumn('revision', 'integer', required)
    .addPrimaryKeyConstraint('oneReleasePerAudio', [...RELEASE_KEY])
    .execute();
  await db.schema.createIndex('releasesByTime').on('releases').column('airsAt').execute();
  await keyedByRelease('releaseDelays')
    .addColumn('wasAt', 'bigint', required)
    .addPrimaryKeyConstraint('oneDelayPerTime', [...RELEASE_KEY, 'wasAt'])
    .addForeignKeyConstraint('delayOfRelease', [...RELEASE_KEY], 'releases', [...RELEASE_KEY], (key) =>
      key.onDelete('cascade'),
    )
    .execute();
  await db.schema.createIndex('delaysByTime').on('releaseDelays').column('wasAt').execute();
  await keyedByRelease('announcedEpisodes')
    .addPrimaryKeyConstraint('announcedOnce', [...RELEASE_KEY])
    .execute();
  await db.schema
    .createTable('announcements')
    .addColumn('id', 'text', primary)
    .addColumn('titleId', 'text', belongsTo('titles'))
    .addColumn('audio', 'text', required)
    .addColumn('episodes', 'text', required)
    .addColumn('dubViewersOnly', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('toldUpTo', 'text', required)
    .execute();
  await db.schema
    .createTable('alerts')
    .addColumn('announcementId', 'text', belongsTo('announcements'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addPrimaryKeyConstraint('oneAlertPerUser', ['announcementId', 'userId'])
    .execute();
  await db.schema.createIndex('alertsByUser').on('alerts').column('userId').execute();
  await db.schema
    .createTable('pushTokens')
    .addColumn('sessionId', 'text', (column) => belongsTo('sessions')(column).primaryKey())
    .addColumn('token', 'text', required)
    .addColumn('platform', 'text', required)
    .addColumn('registeredAt', 'bigint', required)
    .execute();
  await db.schema
    .createTable('alertDeliveries')
    .addColumn('sessionId', 'text', belongsTo('sessions'))
    .addColumn('announcementId', 'text', belongsTo('announcements'))
    .addPrimaryKeyConstraint('deliveredOnce', ['sessionId', 'announcementId'])
    .execute();
  await db.schema
    .createTable('calendarLinks')
    .addColumn('userId', 'text', (column) => belongsTo('users')(column).primaryKey())
    .addColumn('token', 'text', (column) => column.notNull().unique())
    .execute();
}
