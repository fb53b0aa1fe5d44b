import { readFile, rm, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { toWebVtt } from '@/server/subtitles/to-webvtt';
import { RefusalError } from '@/types/refusal';
import { inputArgs, runTool, type ToolOptions } from './ffmpeg';
import { languageName, languageOf, languageTag } from './languages';
import { tracksOf, type Source, type Track } from './probe';

export const MAX_SUBTITLE_BYTES = 50 * 1024 * 1024;
/** ffmpeg only lifts a track out: its own conversion prints ASS drawings as text. */
const EXTRACTION: Record<string, { format: string; codec: string }> = {
  ass: { format: 'ass', codec: 'copy' },
  ssa: { format: 'ass', codec: 'copy' },
  subrip: { format: 'srt', codec: 'copy' },
  webvtt: { format: 'webvtt', codec: 'copy' },
  mov_text: { format: 'srt', codec: 'srt' },
};

export interface SubtitleFile {
  lang: string;
  file: string;
}

export interface SubtitleText {
  lang: string;
  label: string;
  vtt: string;
}

export async function readSubtitleFile(
  { lang, file }: SubtitleFile,
  encoding?: string,
): Promise<SubtitleText> {
  const tag = languageTag(lang);
  if (!tag) throw new RefusalError('invalid', `"${lang}" is not a language code such as en or pt-BR.`);
  const found = await stat(file).catch(() => undefined);
  if (!found?.isFile()) throw new RefusalError('not_found', `There is no subtitle file at ${file}.`);
  if (found.size > MAX_SUBTITLE_BYTES)
    throw new RefusalError('too_large', `${basename(file)} is over 50 MB.`);
  const vtt = toWebVtt(await readFile(file), { name: basename(file), encoding });
  return { lang: tag, label: languageName(tag), vtt };
}

function isSignsOnly(track: Track): boolean {
  return Boolean(track.disposition?.forced) || /\bsigns?\b|forced/i.test(track.tags?.title ?? '');
}

function labelOf(track: Track): string {
  const language = languageName(languageOf(track));
  const title = track.tags?.title?.trim().slice(0, 60);
  return title && title !== language ? `${language} (${title})` : language;
}

/** The source's text tracks, with a note for each that cannot be used. */
export async function extractSubtitles(
  source: Source,
  options: ToolOptions & { cwd: string },
): Promise<{ texts: SubtitleText[]; notes: string[] }> {
  const texts: SubtitleText[] = [];
  const notes: string[] = [];
  // Full tracks come first, so that choosing by language finds the dialogue.
  const tracks = tracksOf(source, 'subtitle').sort((a, b) => Number(isSignsOnly(a)) - Number(isSignsOnly(b)));
  const wanted = tracks.flatMap((track) => {
    const how = EXTRACTION[track.codec_name ?? ''];
    if (how) return { ...how, track, name: `track-${track.index}.${how.format.replace('web', '')}` };
    notes.push(`Subtitle track ${track.index} is left out: ${track.codec_name} is not SRT, ASS or WebVTT.`);
    return [];
  });
  const outputs = wanted.flatMap(({ track, codec, format, name }) =>
    `-map 0:${track.index} -c:s ${codec} -f ${format} ${name}`.split(' '),
  );
  if (wanted.length > 0) await runTool('ffmpeg', [...inputArgs(source.file), ...outputs], options);
  for (const { track, name } of wanted) {
    const path = join(options.cwd, name);
    try {
      const lang = languageOf(track);
      const content = await readFile(path);
      if (content.length === 0) notes.push(`Subtitle track ${track.index} (${lang}) holds no lines.`);
      const vtt = content.length === 0 ? 'WEBVTT\n\n' : toWebVtt(content, { name });
      texts.push({ lang, label: labelOf(track), vtt });
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      notes.push(`Subtitle track ${track.index} is left out: ${error.message}`);
    }
    await rm(path);
  }
  return { texts, notes };
}

/** Numbers repeated labels: English, English 2. */
export function withDistinctLabels<Item extends { label: string }>(items: Item[]): Item[] {
  return items.map((item, index) => {
    const earlier = items.slice(0, index).filter((other) => other.label === item.label).length;
    return earlier === 0 ? item : { ...item, label: `${item.label} ${earlier + 1}` };
  });
}
