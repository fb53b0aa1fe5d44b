const UNKNOWN = 'und';
const names = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });

/** Gives one tag for `ger`, `deu` and `DE`; undefined for text that is no language tag. */
export function languageTag(text = UNKNOWN): string | undefined {
  if (!/^[a-z]{2,3}([-_][a-z\d]{2,8})*$/i.test(text)) return undefined;
  try {
    return Intl.getCanonicalLocales(text.replaceAll('_', '-'))[0];
  } catch {
    return undefined;
  }
}

export function languageOf(track: { tags?: Record<string, string> }): string {
  return languageTag(track.tags?.language) ?? UNKNOWN;
}

export function languageName(tag: string): string {
  return tag === UNKNOWN ? 'Unknown language' : (names.of(tag) ?? tag);
}
