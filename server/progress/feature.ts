import type { Feature } from '@/server/feature';
import { progressRoutes } from './routes';

export const progressFeature: Feature = { routes: progressRoutes };
