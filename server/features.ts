import { accountsFeature } from './accounts/feature';
import { backupFeature } from './backup/feature';
import { callsFeature } from './calls/feature';
import { catalogueFeature } from './catalogue/feature';
import { chatsFeature } from './chats/feature';
import { clansFeature } from './clans/feature';
import { charactersFeature } from './characters/feature';
import { downloadsFeature } from './downloads/feature';
import { demoFeature } from './demo/feature';
import type { Feature } from './feature';
import { folderImportFeature } from './folder-import/feature';
import { mediaFeature } from './media/feature';
import { libraryFeature } from './library/feature';
import { partiesFeature } from './parties/feature';
import { progressFeature } from './progress/feature';
import { safetyFeature } from './safety/feature';
import { relationsFeature } from './relations/feature';
import { reelsFeature } from './reels/feature';
import { newsFeature } from './news/feature';
import { recommendationsFeature } from './recommendations/feature';
import { scheduleFeature } from './schedule/feature';
import { statusesFeature } from './statuses/feature';
import { storageFeature } from './storage/feature';
import { trailersFeature } from './trailers/feature';

// prettier-ignore
export const FEATURES: Feature[] = [
  accountsFeature,
  storageFeature,
  backupFeature,
  downloadsFeature,
  catalogueFeature,
  mediaFeature,
  folderImportFeature,
  demoFeature,
  progressFeature,
  libraryFeature,
  scheduleFeature,
  relationsFeature,
  statusesFeature,
  clansFeature,
  partiesFeature,
  recommendationsFeature,
  newsFeature,
  charactersFeature,
  trailersFeature,
  safetyFeature,
  reelsFeature,
  chatsFeature,
  callsFeature,
];
