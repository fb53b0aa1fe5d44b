import { join, parse } from 'node:path';
import type { Audio } from '@/types/common';
import { createTitleMatcher, type KnownTitle } from './match-title';
import { readFileName } from './read-file-name';
import { subtitleLanguage } from './subtitle-language';

export interface PlannedEpisode {
  file: string;
  title: KnownTitle;
  number: number;
  audio: Audio;
  subtitles: { lang: string; file: string }[];
}

export interface FolderPlan {
  episodes: PlannedEpisode[];
  unmatched: { file: string; reason: string }[];
}

const VIDEO = /\.(mkv|mp4|m4v|webm|mov|avi|ts|m2ts|mpg|mpeg|wmv|flv|ogv)$/i;
const SUBTITLES = /\.(srt|ass|ssa|vtt)$/i;

const stemOf = (file: string): string => join(parse(file).dir, parse(file).name);
const slotOf = ({ title, number, audio }: PlannedEpisode): string => `${title.id} ${number} ${audio}`;

function matchVideo(
  file: string,
  findTitles: ReturnType<typeof createTitleMatcher>,
): PlannedEpisode | string {
  const named = readFileName(file);
  if (!named) return 'its name gives no single episode number';
  const titles = findTitles(named);
  const [title] = titles;
  if (title && titles.length === 1)
    return { file, title, number: named.number, audio: named.audio, subtitles: [] };
  if (titles.length > 1) {
    const choices = titles.map(({ name, externalId }) => `${name} [anilist-${externalId}]`).join(' or ');
    return `it could be ${choices}; put that tag in the name of the file or its folder`;
  }
  if (named.externalId !== undefined) return `no title has the id ${named.externalId}`;
  return `no title is named "${named.show}"${named.season === 1 ? '' : ` for season ${named.season}`}`;
}

/** Returns why the file was left out, if it was. */
function attachSubtitles(file: string, videos: string[], episodes: PlannedEpisode[]): string | undefined {
  const stem = stemOf(file);
  // The longest name wins, so that "Show - 12.5.en.srt" is not given to "Show - 12.mkv".
  const [videoStem] = videos
    .map(stemOf)
    .filter((candidate) => `${stem}.`.startsWith(`${candidate}.`))
    .sort((one, other) => other.length - one.length);
  const episode = episodes.find((candidate) => stemOf(candidate.file) === videoStem);
  if (!episode) return 'no matched video beside it has the same name';
  const suffix = stem.slice(stemOf(episode.file).length + 1);
  const lang = subtitleLanguage(suffix);
  if (!lang) return `"${suffix}" is not a language`;
  if (episode.subtitles.some((track) => track.lang === lang))
    return `the episode has another file for "${lang}"`;
  episode.subtitles.push({ lang, file });
}

/** Decides what each file is from its path alone. Files that are neither video nor subtitles are ignored. */
export function planFolder(files: string[], titles: KnownTitle[]): FolderPlan {
  const findTitles = createTitleMatcher(titles);
  const videos = files.filter((file) => VIDEO.test(file));
  const plan: FolderPlan = { episodes: [], unmatched: [] };

  const slots = new Map<string, PlannedEpisode[]>();
  for (const file of videos) {
    const match = matchVideo(file, findTitles);
    if (typeof match === 'string') plan.unmatched.push({ file, reason: match });
    else slots.set(slotOf(match), [...(slots.get(slotOf(match)) ?? []), match]);
  }
  for (const rivals of slots.values()) {
    for (const episode of rivals) {
      const reason = `${rivals.length} files are episode ${episode.number} of ${episode.title.name}`;
      if (rivals.length === 1) plan.episodes.push(episode);
      else plan.unmatched.push({ file: episode.file, reason });
    }
  }
  for (const file of files.filter((candidate) => SUBTITLES.test(candidate))) {
    const reason = attachSubtitles(file, videos, plan.episodes);
    if (reason) plan.unmatched.push({ file, reason });
  }
  plan.episodes.sort((one, other) => one.number - other.number);
  return plan;
}
