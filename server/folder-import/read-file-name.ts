import { parse, sep } from 'node:path';
import type { Audio } from '@/types/common';

export interface NamedEpisode {
  show: string;
  season: number;
  number: number;
  audio: Audio;
  externalId?: number;
}

const NUMBER = String.raw`(?<number>\d{1,4}(?:\.5(?!\d))?)(?:v\d)?`;
const SEASON_FORMS = [
  String.raw`^(?<show>.*?)\bS(?<season>\d{1,2})[ .]?E${NUMBER}(?<rest>.*)$`,
  String.raw`^(?<show>.+?) S(?<season>\d{1,2}) [-–] ${NUMBER}(?<rest>\W.*)?$`,
  String.raw`^(?<show>.*?)\b(?<season>\d{1,2})x(?=\d\d)${NUMBER}(?<rest>.*)$`,
].map((form) => new RegExp(form, 'i'));
const PLAIN_FORMS = [
  String.raw`^(?<show>.+?) [-–] ${NUMBER}(?<rest> [-–] .*| END| \d{3,4}p.*|[-+&~]\d.*)?$`,
  String.raw`^(?<show>.*?)\b(?:Episode|Ep|E)[ .]?${NUMBER}(?<rest>\W.*)?$`,
  // A bare number counts only with a leading zero, or "Mob Psycho 100" would be an episode.
  String.raw`^(?<show>.+)[ .](?=0\d)${NUMBER}$`,
  String.raw`^(?<show>)${NUMBER}(?<rest> [-–] .*)?$`,
].map((form) => new RegExp(form, 'i'));
const SECOND_EPISODE = /^(?:[-+&~]E?|E)\d{1,3}(?![\dp])/i;
const SEASON_FOLDER = /^(?:Season|S)[ ._]?(\d{1,2})$/i;
const DUB_TAG = /[[(.](?:English )?Dub(?:bed)?(?:[\]).]|$)/i;

/** Drops what release groups add. A year in round brackets stays, since it tells remakes apart. */
function withoutTags(name: string): string {
  return name
    .replace(/\[[^\]]*\]|\((?!(?:19|20)\d\d\))[^)]*\)|\.dub$/gi, ' ')
    .replace(/[_\s]+/g, ' ')
    .trim();
}

/** Reads a video's path, whose folders may supply the show and season. Undefined unless it names one episode. */
export function readFileName(path: string): NamedEpisode | undefined {
  const { dir, name } = parse(path);
  const stem = withoutTags(name);
  const found = [...SEASON_FORMS, ...PLAIN_FORMS].map((form) => form.exec(stem)?.groups).find(Boolean);
  if (!found || SECOND_EPISODE.test(found.rest ?? '')) return undefined;

  const folders = dir.split(sep).reverse();
  const folderSeason = SEASON_FOLDER.exec(folders[0] ?? '')?.[1];
  const showFolder = folders[folderSeason ? 1 : 0] ?? '';
  const externalId = /\[anilist-(-?\d+)\]/i.exec(name + showFolder)?.[1];
  return {
    show: found.show?.replace(/[\s.–-]+$/, '') || withoutTags(showFolder),
    season: Number(found.season ?? folderSeason ?? 1),
    number: Number(found.number),
    audio: DUB_TAG.test(name) || DUB_TAG.test(showFolder) ? 'dub' : 'sub',
    externalId: externalId ? Number(externalId) : undefined,
  };
}
