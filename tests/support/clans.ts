import sharp from 'sharp';
import type { TestUser } from './client';
import type { TestServer } from './server';

/** An open clan whose members joined in the order given, a second apart. Returns its path. */
export async function openClan(server: TestServer, owner: TestUser, ...members: TestUser[]): Promise<string> {
  const { id } = await owner.post('/clans', { name: 'Night Owls', type: 'open' });
  for (const member of members) {
    server.advanceClock(1000);
    await member.put(`/clans/${id}/membership`);
  }
  return `/clans/${id}`;
}

export function photoWithMetadata(): Promise<Buffer> {
  return sharp({ create: { width: 640, height: 400, channels: 3, background: '#2A9D8F' } })
    .withExif({ IFD0: { Artist: 'Secret Name' } })
    .jpeg()
    .toBuffer();
}

export function pictureForm(content: Buffer, text: string): FormData {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(content)]), 'photo.jpg');
  form.append('text', text);
  return form;
}
