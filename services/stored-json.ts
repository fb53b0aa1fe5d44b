import type { z } from 'zod';

/** Stored text that is missing, cut short or of another shape reads as undefined. */
export function readStored<Value>(text: string | null, schema: z.ZodType<Value>): Value | undefined {
  try {
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
