import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const SHORTEST_INTERVAL_MINUTES = 15;

/** Call while the module loads, since the system may wake the app without its screens. Returns the switch-on. */
export function defineBackgroundCheck(name: string, check: () => Promise<void>): () => Promise<void> {
  defineTask(name, () =>
    check().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return () => registerTaskAsync(name, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
}
