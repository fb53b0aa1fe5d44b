import type { Feature } from '@/server/feature';
import { catalogueCommands } from './commands';
import { currentIndex } from './current-index';
import { catalogueRoutes } from './routes';

export const catalogueFeature: Feature = {
  routes: catalogueRoutes,
  commands: catalogueCommands,
  warmUp: currentIndex,
};
