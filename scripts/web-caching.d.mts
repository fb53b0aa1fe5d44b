export function prepareCaching(folder: string): Promise<void>;
