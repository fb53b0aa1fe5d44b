import { z } from 'zod';

export const idSchema = z.guid();
export const idParams = z.object({ id: idSchema });
export const instantSchema = z.iso.datetime({ offset: true });
export const pageQuery = z.object({ cursor: z.string().max(400).optional() });

export const audioSchema = z.enum(['sub', 'dub']);
export type Audio = z.infer<typeof audioSchema>;

export const fixedQualitySchema = z.enum(['1080', '720', '480', '360']);
export type FixedQuality = z.infer<typeof fixedQualitySchema>;
export const qualitySchema = z.enum(['auto', ...fixedQualitySchema.options]);
export type Quality = z.infer<typeof qualitySchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}
export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Use a time zone such as Asia/Tokyo.');

/** Text typed by a user. NUL is refused because PostgreSQL cannot store it. */
export function textSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => !text.includes('\0'), 'Remove the NUL character.');
}

export interface Paged<Item> {
  items: Item[];
  nextCursor?: string;
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}
