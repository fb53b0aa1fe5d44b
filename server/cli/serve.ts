import { watchRestores } from '@/server/backup/watch-restores';
import { publicUrlOf, type Config } from '@/server/config';
import { openContext, type ServerContext } from '@/server/context';
import { FEATURES } from '@/server/features';
import { keepWarm } from '@/server/keep-warm';
import { startServer } from '@/server/start-server';
import { addDemoApart } from './demo-process';

type Ending = 'stop' | 'restored';

/** Resolves once the server has been told to stop and has finished the calls under way. */
export async function serve(config: Config, programFile: string): Promise<void> {
  for (let ending: Ending = 'restored'; ending === 'restored';) {
    const context = await openContext(config, FEATURES);
    try {
      await addDemoApart(context, programFile);
      await keepWarm(context);
      await startServer(context);
      ending = await runUntilEnded(context);
    } finally {
      await context.close();
    }
  }
}

function runUntilEnded(context: ServerContext): Promise<Ending> {
  return new Promise((resolve, reject) => {
    // Once only: a second signal ends the process at once.
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => resolve('stop'));
    watchRestores(context, () => resolve('restored')).then(
      () => console.log(`Anime Watching Social is running at ${publicUrlOf(context.config)}`),
      reject,
    );
  });
}
