/** A closed tab runs nothing, so a browser catches up when it is next opened. */
export function defineBackgroundCheck(): () => Promise<void> {
  return () => Promise.resolve();
}
