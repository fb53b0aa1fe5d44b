import sharp from 'sharp';
import type { Client } from './client';

/** A JPEG whose metadata names its photographer, as a camera's does. */
export function photoBy(photographer: string): Promise<Buffer> {
  return sharp({ create: { width: 600, height: 400, channels: 3, background: '#d97742' } })
    .withExif({ IFD0: { Artist: photographer } })
    .jpeg()
    .toBuffer();
}

export function formWith(content: Uint8Array | string): FormData {
  const form = new FormData();
  form.append('file', new Blob([content as BlobPart]), 'upload');
  return form;
}

/** Returns the new avatar's URL. */
export async function setAvatar(user: Client): Promise<string> {
  return (await user.put('/me/avatar', formWith(await photoBy('Ansel')))).avatarUrl;
}
