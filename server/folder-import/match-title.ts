import type { TitleRow } from '@/server/catalogue/tables';
import type { NamedEpisode } from './read-file-name';

export type KnownTitle = Pick<TitleRow, 'id' | 'externalId' | 'name' | 'altNames'>;

const ORDINAL_ENDINGS = ['th', 'st', 'nd', 'rd'];
const ROMAN_NUMERALS = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];

/** File names cannot hold every sign that a title can, so only letters and digits count. */
function keyOf(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[^\p{L}\p{N}\p{M}]/gu, '');
}

/** Catalogues list each season as a title of its own, so a later season never matches the bare name. */
function namesOf({ show, season }: NamedEpisode): string[] {
  if (season === 0) return [`${show} Specials`];
  if (season === 1) return [show, `${show} Season 1`];
  const ordinal = `${season}${ORDINAL_ENDINGS[season] ?? 'th'}`;
  const endings = [
    `Season ${season}`,
    `${ordinal} Season`,
    `S${season}`,
    ROMAN_NUMERALS[season] ?? season,
    season,
  ];
  return endings.map((ending) => `${show} ${ending}`);
}

/** Finds every title that a file could mean. Only whole names match: a near miss would be a guess. */
export function createTitleMatcher(titles: KnownTitle[]): (episode: NamedEpisode) => KnownTitle[] {
  const byKey = new Map<string, KnownTitle[]>();
  for (const title of titles) {
    const names: string[] = [title.name, ...JSON.parse(title.altNames)];
    for (const key of names.map(keyOf).filter(Boolean)) byKey.set(key, [...(byKey.get(key) ?? []), title]);
  }
  return (episode) => {
    if (episode.externalId !== undefined)
      return titles.filter((title) => title.externalId === episode.externalId);
    const names = namesOf(episode);
    const matches = [...new Set(names.flatMap((name) => byKey.get(keyOf(name)) ?? []))];
    // "K-On!" and "K-On!!" differ only in their signs.
    const exact = matches.filter((title) =>
      names.some((name) => name.toLowerCase() === title.name.toLowerCase()),
    );
    return exact.length > 0 ? exact : matches;
  };
}
