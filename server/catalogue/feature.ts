import type { Feature } from '@/server/feature';
import { catalogueCommands } from './commands';
import { catalogueRoutes } from './routes';

export const catalogueFeature: Feature = { routes: catalogueRoutes, commands: catalogueCommands };
