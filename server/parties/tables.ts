import { belongsTo, defaulting, primary, required } from '@/server/db/columns';
import type { Db, Flag } from '@/server/db/schema';
import type { PartyState } from '@/types/parties';

export interface PartyRow {
  id: string;
  hostId: string;
  guestId: string;
  episodeId: string;
  startsAt: number;
  /** `live` once the two have been in it together. */
  state: PartyState;
  /** Outlasts `ended` while the two watch the credits of a finished party. */
  isOpen: Flag;
  /** Where the episode stood at `positionAt`. */
  positionSec: number;
  positionAt: number;
  paused: Flag;
  revision: number;
  hostSeenAt: number;
  /** Whether the host's client sends beats, so that its silence means something. */
  hostBeats: Flag;
  occupiedAt: number;
  hostCompleted: Flag;
  guestCompleted: Flag;
}

export interface PartyCommentRow {
  id: string;
  partyId: string;
  userId: string;
  clientId: string;
  text: string;
  state: 'live' | 'removed';
  atSec: number;
  createdAt: number;
}

declare module '@/server/db/schema' {
  interface Tables {
    parties: PartyRow;
    partyComments: PartyCommentRow;
    /** The sign-ins that have been told of a party. */
    partyInvitations: { partyId: string; sessionId: string };
  }
}

export async function up(db: Db): Promise<void> {
  await db.schema
    .createTable('parties')
    .addColumn('id', 'text', primary)
    .addColumn('hostId', 'text', belongsTo('users'))
    .addColumn('guestId', 'text', belongsTo('users'))
    .addColumn('episodeId', 'text', belongsTo('episodes'))
    .addColumn('startsAt', 'bigint', required)
    .addColumn('state', 'text', required)
    .addColumn('isOpen', 'integer', required)
    .addColumn('positionSec', 'double precision', required)
    .addColumn('positionAt', 'bigint', required)
    .addColumn('paused', 'integer', required)
    .addColumn('revision', 'integer', required)
    .addColumn('hostSeenAt', 'bigint', required)
    .addColumn('hostBeats', 'integer', defaulting(0))
    .addColumn('occupiedAt', 'bigint', required)
    .addColumn('hostCompleted', 'integer', defaulting(0))
    .addColumn('guestCompleted', 'integer', defaulting(0))
    .execute();
  const listed = ['isOpen', 'startsAt', 'id'];
  await db.schema
    .createIndex('partiesByHost')
    .on('parties')
    .columns(['hostId', ...listed])
    .execute();
  await db.schema
    .createIndex('partiesByGuest')
    .on('parties')
    .columns(['guestId', ...listed])
    .execute();
  await db.schema.createIndex('partiesByEpisode').on('parties').columns(['episodeId', 'state']).execute();
  await db.schema
    .createTable('partyComments')
    .addColumn('id', 'text', primary)
    .addColumn('partyId', 'text', belongsTo('parties'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('clientId', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('state', 'text', defaulting('live'))
    .addColumn('atSec', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('onePartyCommentPerSend', ['userId', 'partyId', 'clientId'])
    .execute();
  await db.schema
    .createIndex('partyCommentsInOrder')
    .on('partyComments')
    .columns(['partyId', 'createdAt', 'id'])
    .execute();
  await db.schema
    .createTable('partyInvitations')
    .addColumn('partyId', 'text', belongsTo('parties'))
    .addColumn('sessionId', 'text', belongsTo('sessions'))
    .addPrimaryKeyConstraint('oneInvitationPerSignIn', ['sessionId', 'partyId'])
    .execute();
  await db.schema.createIndex('invitationsByParty').on('partyInvitations').column('partyId').execute();
}
