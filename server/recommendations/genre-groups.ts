import type { GenreGroup } from '@/rules/recommendations';
import { searchKey } from '@/rules/search-text';
import type { SearchIndex } from '@/server/catalogue/search-index';

const groupsOfIndex = new WeakMap<SearchIndex, GenreGroup[]>();

function groupByGenres(index: SearchIndex): GenreGroup[] {
  const genresOfTitle = new Map(index.allIds().map((id): [string, string[]] => [id, []]));
  for (const key of index.genres().map(searchKey))
    for (const id of index.idsInGenre(key)) genresOfTitle.get(id)?.push(key);
  const groups = new Map<string, GenreGroup>();
  for (const [id, genres] of genresOfTitle) {
    const name = genres.join(' ');
    if (!groups.get(name)?.titleIds.push(id)) groups.set(name, { genres, titleIds: [id] });
  }
  return [...groups.values()];
}

/** The catalogue by sets of genres, as search keys, so that a request scores each set only once. */
export function genreGroupsOf(index: SearchIndex): GenreGroup[] {
  if (!groupsOfIndex.has(index)) groupsOfIndex.set(index, groupByGenres(index));
  return groupsOfIndex.get(index)!;
}
