import type { Migration } from 'kysely';
import * as accounts from '@/server/accounts/tables';
import * as calls from '@/server/calls/tables';
import * as catalogue from '@/server/catalogue/tables';
import * as chats from '@/server/chats/tables';
import * as clans from '@/server/clans/tables';
import * as characters from '@/server/characters/tables';
import * as jobs from '@/server/jobs/tables';
import * as libraryChoiceStamps from '@/server/library/choice-stamps';
import * as library from '@/server/library/tables';
import * as media from '@/server/media/tables';
import * as parties from '@/server/parties/tables';
import * as news from '@/server/news/tables';
import * as progress from '@/server/progress/tables';
import * as reels from '@/server/reels/tables';
import * as presence from '@/server/relations/presence-tables';
import * as relations from '@/server/relations/tables';
import * as safety from '@/server/safety/tables';
import * as schedule from '@/server/schedule/tables';
import * as statuses from '@/server/statuses/tables';
import * as trailers from '@/server/trailers/tables';
import * as serverFacts from './server-facts';
import * as speedIndexes from './speed-indexes';

/** Applied in the order of their names. A released migration never changes: add another. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-server-facts': serverFacts,
  '002-jobs': jobs,
  '003-accounts': accounts,
  '004-catalogue': catalogue,
  '005-media': media,
  '006-library': library,
  '007-relations': relations,
  '010-progress': progress,
  '020-schedule': schedule,
  '030-chats': chats,
  '040-presence': presence,
  '041-statuses': statuses,
  '042-clans': clans,
  '070-reels': reels,
  '050-safety': safety,
  '110-library-choice-stamps': libraryChoiceStamps,
  '080-parties': parties,
  '090-calls': calls,
  '060-news': news,
  '061-characters': characters,
  '062-trailers': trailers,
  '120-speed-indexes': speedIndexes,
};
