type Values = Record<string, unknown>;

const STATUSES: Values = {
  NOT_YET_RELEASED: 'upcoming',
  RELEASING: 'airing',
  HIATUS: 'hiatus',
  FINISHED: 'finished',
  CANCELLED: 'finished',
};
const TRAILER_LINKS: Values = {
  youtube: 'https://www.youtube.com/watch?v=',
  dailymotion: 'https://www.dailymotion.com/video/',
};

export const fieldsOf = (value: unknown): Values =>
  typeof value === 'object' && value ? (value as Values) : {};

export function isAnilistMedia(values: Values): boolean {
  return (
    'id' in values &&
    !('externalId' in values) &&
    (typeof values.title === 'object' || 'airingSchedule' in values)
  );
}

/** The Media objects of a saved API answer. Anything else comes back as it is. */
export function mediaOfSavedPage(json: unknown): unknown[] {
  const data = fieldsOf(fieldsOf(json).data ?? json);
  return [fieldsOf(data.Page).media ?? data.Media ?? json].flat();
}

function trailerLink(trailer: unknown): string | null | undefined {
  const { site, id } = fieldsOf(trailer);
  const prefix = TRAILER_LINKS[String(site)];
  if (typeof prefix === 'string' && id) return prefix + encodeURIComponent(String(id).trim());
  return trailer === null ? null : undefined;
}

/** A Media object under our column names, still to be checked like any other row. */
export function anilistTitleValues(media: Values): Values {
  const { english, romaji, userPreferred, native } = fieldsOf(media.title);
  const names = [english, romaji, userPreferred, native].filter(Boolean);
  const altNames = [...names, media.synonyms ?? []].flat().filter((name) => name !== names[0]);
  const cover = fieldsOf(media.coverImage);
  return {
    externalId: media.id,
    name: names[0],
    altNames: altNames.length > 0 ? altNames : undefined,
    synopsis: media.description,
    coverUrl: cover.extraLarge ?? cover.large ?? cover.medium ?? undefined,
    genres: media.genres,
    status: STATUSES[String(media.status)] ?? media.status,
    episodeCount: media.episodes,
    trailerUrl: trailerLink(media.trailer),
    adult: media.isAdult,
  };
}
