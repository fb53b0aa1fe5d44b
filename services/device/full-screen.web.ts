/** A page cannot turn the screen. */
export const turnForVideo = (): void => undefined;

export function turnForPages(): void {
  if (document.fullscreenElement) void document.exitFullscreen().catch(() => undefined);
}

function toggle(): void {
  if (document.fullscreenElement) turnForPages();
  else void document.documentElement.requestFullscreen().catch(() => undefined);
}

export const toggleFullScreen = document.fullscreenEnabled ? toggle : undefined;
