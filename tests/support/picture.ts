import sharp from 'sharp';

export function makePicture(background = '#c86432'): Promise<Buffer> {
  return sharp({ create: { width: 64, height: 36, channels: 3, background } })
    .png()
    .toBuffer();
}
