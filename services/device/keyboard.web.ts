/** `handle` says whether it used the key. Returns the way to stop listening. */
export function listenForKeys(handle: (key: string) => boolean): () => void {
  function onKeyDown(event: KeyboardEvent): void {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    if (event.target instanceof Element && event.target.matches('textarea, input:not([type=range])')) return;
    // Space belongs to a button of the player that has the focus.
    const isOnButton = event.target instanceof Element && event.target.closest('[aria-modal] button');
    if (event.key === ' ' && isOnButton) return;
    if (!handle(event.key.toLowerCase())) return;
    event.preventDefault();
    event.stopPropagation();
  }
  window.addEventListener('keydown', onKeyDown, true);
  return () => window.removeEventListener('keydown', onKeyDown, true);
}
