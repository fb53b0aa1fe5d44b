const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
/** Says that a track's language is not known. */
const UNDETERMINED = 'und';

function codeOfName(name: string, names: Intl.DisplayNames): string | undefined {
  const codes = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));
  return codes.find((code) => names.of(code)?.toLowerCase() === name.toLowerCase());
}

/** The language in what follows the video's name: `en`, `eng`, `pt-BR` or `English`. */
export function subtitleLanguage(suffix: string): string | undefined {
  if (!suffix) return UNDETERMINED;
  const names = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });
  const word = suffix.replace(/\.(default|sdh|cc|full)$/i, '').replace('_', '-');
  const code = /^[a-z]{2,3}(-([a-z]{2}|[a-z]{4}|\d{3}))?$/i.test(word) ? word : codeOfName(word, names);
  return code && names.of(code) ? Intl.getCanonicalLocales(code)[0] : undefined;
}
