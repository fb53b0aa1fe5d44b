import { expect, test } from 'vitest';
import { ladderFor } from '@/server/media/ladder';

test.each([
  [1920, 1080, '1080:1920x1080 720:1280x720 480:852x480 360:640x360'],
  [1920, 800, '1080:1920x800 720:1280x532 480:854x356 360:640x266'],
  [960, 720, '720:960x720 480:640x480 360:480x360'],
  [321, 181, '360:320x180'],
])('a %i by %i source is never upscaled', (width, height, expected) => {
  const rungs = ladderFor({ width, height }).map((rung) => `${rung.quality}:${rung.width}x${rung.height}`);
  expect(rungs.join(' ')).toBe(expected);
});
