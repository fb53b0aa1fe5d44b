import type { FixedQuality } from '@/types/common';
import type { Rung } from './prepared-media';
import type { Size } from './probe';

const BOXES: Rung[] = [
  { quality: '1080', width: 1920, height: 1080 },
  { quality: '720', width: 1280, height: 720 },
  { quality: '480', width: 854, height: 480 },
  { quality: '360', width: 640, height: 360 },
];

export const MAX_KBPS: Record<FixedQuality, number> = { 1080: 5000, 720: 2800, 480: 1400, 360: 800 };

/** H.264 needs even sides. */
const even = (length: number): number => Math.max(2, Math.floor(Math.round(length) / 2) * 2);

/** A rung counts if the source reaches its width or its height. A smaller source keeps its size as 360. */
export function ladderFor(source: Size): Rung[] {
  const reached = BOXES.filter((box) => source.width >= box.width || source.height >= box.height);
  return (reached.length > 0 ? reached : BOXES.slice(-1)).map((box) => {
    const scale = Math.min(1, box.width / source.width, box.height / source.height);
    return { quality: box.quality, width: even(source.width * scale), height: even(source.height * scale) };
  });
}
