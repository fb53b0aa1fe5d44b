/** Phones have no keyboard shortcuts. */
export const listenForKeys: (handle: (key: string) => boolean) => () => void = () => () => undefined;
