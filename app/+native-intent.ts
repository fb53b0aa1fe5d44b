/** Android's voice-note notification opens the app with a link of the player's own, which names no page. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!path.startsWith('trackplayer://')) return path;
  return initial ? '/' : null;
}
