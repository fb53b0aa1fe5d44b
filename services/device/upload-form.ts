import { File } from 'expo-file-system';

/** Expo's fetch reads a part through `bytes()`; it refuses React Native's `{ uri }` parts. */
export async function uploadFormOf(uri: string): Promise<FormData> {
  const form = new FormData();
  form.append('file', new File(uri));
  return form;
}
