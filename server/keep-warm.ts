import { SECOND_MS } from '@/rules/time';
import type { ServerContext } from './context';

/** Fills the features' memory before the first caller comes, and then follows other processes' changes. */
export async function keepWarm(context: ServerContext): Promise<void> {
  async function warmUp(): Promise<void> {
    for (const feature of context.features) await feature.warmUp?.(context);
  }
  await warmUp();
  let warming: Promise<void> | undefined;
  const timer = setInterval(() => {
    warming ??= warmUp()
      // A call that needs the same thing tries again, and reports the cause.
      .catch(() => undefined)
      .finally(() => (warming = undefined));
  }, SECOND_MS);
  context.onClose(() => {
    clearInterval(timer);
    return warming;
  });
}
