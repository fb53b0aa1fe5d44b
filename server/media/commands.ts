import type { Command } from 'commander';
import { z } from 'zod';
import { toInstant } from '@/rules/time';
import type { CommandRunner } from '@/server/cli/command-runner';
import type { ServerContext } from '@/server/context';
import { audioSchema } from '@/types/common';
import { episodeNumberText } from '@/types/episodes';
import { RefusalError } from '@/types/refusal';
import { prepareMedia } from './ingest';
import { publishEpisodes, removeByNumber, type PublishOutcome } from './publish';

const PRESETS = ['ultrafast', 'superfast', 'veryfast', 'faster', 'fast', 'medium', 'slow'] as const;

export const titleOptions = z.object({
  title: z
    .string()
    .regex(/^-?\d{1,10}$/, "Use the title's externalId, a whole number.")
    .transform(Number)
    .pipe(z.int32()),
});
const episodeOptions = titleOptions.extend({ number: episodeNumberText });
const addOptions = episodeOptions.extend({
  audio: audioSchema,
  name: z.string().optional(),
  subtitle: z.array(z.string().regex(/^[^=]+=./, 'Use LANG=FILE, such as en=episode.srt.')).default([]),
  releaseAt: z
    .union(
      [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
      'Use a time with its offset, such as 2027-01-08T15:30:00Z.',
    )
    .transform(Date.parse)
    .optional(),
  encoding: z.string().optional(),
  preset: z.enum(PRESETS).optional(),
});

export function readOptions<Schema extends z.ZodType>(schema: Schema, given: unknown): z.output<Schema> {
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const flag = String(issue?.path[0]).replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  throw new RefusalError('invalid', `--${flag}: ${issue?.message}`);
}

export async function findTitle(
  { db }: ServerContext,
  externalId: number,
): Promise<{ id: string; name: string }> {
  const title = await db
    .selectFrom('titles')
    .select(['id', 'name'])
    .where('externalId', '=', externalId)
    .executeTakeFirst();
  if (title) return title;
  throw new RefusalError(
    'not_found',
    `No title has the externalId ${externalId}. Add it with import-titles.`,
  );
}

function describe({ number, audio, heldUntil, replaced }: PublishOutcome): string {
  const state = heldUntil === null ? 'is playable' : `is held until ${toInstant(heldUntil)}`;
  return `episode ${number} (${audio}) ${replaced ? 'was replaced and ' : ''}${state}`;
}

function progressPrinter(): (fraction: number) => void {
  let printedTenths = 0;
  return (fraction) => {
    const tenths = Math.floor(fraction * 10);
    if (tenths > printedTenths) console.log(`Encoding: ${(printedTenths = tenths) * 10}%`);
  };
}

/** Lets stopping the command also stop ffmpeg and clear its files. */
export function stopSignal(): AbortSignal {
  const stop = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop.abort());
  return stop.signal;
}

async function addEpisode(context: ServerContext, file: string, given: unknown): Promise<void> {
  const { title: externalId, number, name, subtitle, releaseAt, ...source } = readOptions(addOptions, given);
  const title = await findTitle(context, externalId);
  const subtitles = subtitle.map((pair) => {
    const [lang = '', ...path] = pair.split('=');
    return { lang, file: path.join('=') };
  });
  const media = await prepareMedia(context, {
    ...source,
    file,
    subtitles,
    signal: stopSignal(),
    onProgress: progressPrinter(),
  });
  const outcomes = await publishEpisodes(context, title.id, [{ number, name, media, releaseAt }]);
  for (const note of media.notes) console.log(note);
  const qualities = media.rungs.map((rung) => rung.quality).join(', ');
  console.log(`${media.durationSec} s; qualities: ${qualities}; subtitle tracks: ${media.subtitles.length}.`);
  for (const outcome of outcomes) console.log(`${title.name}: ${describe(outcome)}.`);
}

async function removeEpisode(context: ServerContext, given: unknown): Promise<void> {
  const { title: externalId, number } = readOptions(episodeOptions, given);
  const title = await findTitle(context, externalId);
  const removed = await removeByNumber(context, [{ titleId: title.id, number }]);
  if (removed === 0) throw new RefusalError('not_found', `${title.name} has no episode ${number}.`);
  console.log(`${title.name}: episode ${number} was removed.`);
}

export function mediaCommands(program: Command, run: CommandRunner): void {
  const episodeCommand = (usage: string): Command =>
    program
      .command(usage)
      .requiredOption('--title <externalId>', "the title's externalId")
      .requiredOption('--number <n>', 'the episode number, such as 3 or 12.5');
  episodeCommand('add-episode <file>')
    .description('encode a video as an episode, or replace its media')
    .option('--audio <sub|dub>', 'which version the file is', 'sub')
    .option('--name <text>', "the episode's name")
    .option(
      '--subtitle <lang=file>',
      'an SRT, ASS or WebVTT file; may be repeated',
      (pair, pairs: string[] = []) => [...pairs, pair],
    )
    .option('--release-at <iso>', 'hold the episode until then')
    .option('--encoding <name>', 'of the subtitle files (UTF-8 by default)')
    .option('--preset <name>', `faster or smaller: ${PRESETS.join(', ')} (veryfast by default)`)
    .action((file: string, options: unknown) => run((context) => addEpisode(context, file, options)));
  episodeCommand('remove-episode')
    .description("remove an episode, its files and viewers' progress in it")
    .action((options: unknown) => run((context) => removeEpisode(context, options)));
}
