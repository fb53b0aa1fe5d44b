import { z } from 'zod';
import { endpoint } from './endpoint';

export const healthEndpoint = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Answers 200 once the server is ready',
  access: 'public',
  response: z.object({ ok: z.literal(true) }),
});
