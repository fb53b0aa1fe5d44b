import { fieldsOf, isAnilistMedia } from '@/server/imports/anilist';
import type { SourceRecord } from '@/server/imports/read-records';

/** AniList's grey "no picture", which our own placeholder replaces. */
const NO_PICTURE = /\/default\.jpg$/;

/** A query may ask for `edges` or `nodes`, and an export may have flattened either. */
function nodesOf(characters: unknown): unknown[] {
  const { edges, nodes } = fieldsOf(characters);
  const fromEdges = [edges].flat().flatMap((edge) => fieldsOf(edge).node ?? []);
  if (fromEdges.length > 0) return fromEdges;
  const listed = nodes ?? characters;
  return Array.isArray(listed) ? listed.map((item) => fieldsOf(item).node ?? item) : [];
}

function characterValues(node: unknown, titleExternalId: unknown): SourceRecord['values'] {
  const { id, name, image, description } = fieldsOf(node);
  // `alternativeSpoiler` is left out: those names give the plot away.
  const { full, userPreferred, first, last, native, alternative } = fieldsOf(name);
  const spelt = typeof name === 'string' ? name : [first, last].filter(Boolean).join(' ');
  const [mainName, ...others] = [full || userPreferred || spelt, native, alternative].flat().filter(Boolean);
  const picture = fieldsOf(image).large ?? fieldsOf(image).medium ?? undefined;
  return {
    externalId: id,
    name: mainName,
    altNames: others.length > 0 ? others : undefined,
    description,
    imageUrl: NO_PICTURE.test(String(picture)) ? undefined : picture,
    titleExternalIds: [titleExternalId],
  };
}

/** The characters of Media objects under our column names. Any with no id or name are only counted. */
export function anilistCharacters(records: SourceRecord[]): { found: SourceRecord[]; unnamed: number } {
  const all = records
    .filter(({ values }) => isAnilistMedia(values))
    .flatMap(({ place, values }) =>
      nodesOf(values.characters).map((node, index) => ({
        place: `${place}, character ${index + 1}`,
        values: characterValues(node, values.id),
      })),
    );
  const found = all.filter(({ values }) => values.externalId && values.name);
  return { found, unnamed: all.length - found.length };
}
