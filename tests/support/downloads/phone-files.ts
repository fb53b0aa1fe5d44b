import { vi } from 'vitest';

vi.mock('expo-file-system', async () => (await import('./native-file-system')).loadExpoFileSystem());

/** The phone's own adapter, on the stand-in for the library's native half. */
export const { openEpisodeFiles } = await import('@/services/device/download-storage');
