/** Latin, Greek and Cyrillic accents, then Hebrew and Arabic vowel points. Other marks are spelling. */
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const KATAKANA_TO_HIRAGANA = -0x60;

/** The words of a text, without what people type differently: case, accents, width and kana style. */
export function searchWords(text: string): string[] {
  const folded = text
    .replace(/['’`´™]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA));
  // A name made only of symbols is found by those symbols.
  return folded.match(/[\p{L}\p{N}\p{M}]+/gu) ?? folded.match(/\S+/g) ?? [];
}

/** Equal for two texts that differ only in punctuation, spacing or what `searchWords` ignores. */
export function searchKey(text: string): string {
  return searchWords(text).join('');
}

/** True if at most one character was added, dropped, changed, or swapped with its neighbour. */
export function isOneTypoApart(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  let start = 0;
  let endA = a.length;
  let endB = b.length;
  while (start < endA && start < endB && a[start] === b[start]) start++;
  while (endA > start && endB > start && a[endA - 1] === b[endB - 1]) {
    endA--;
    endB--;
  }
  if (endA - start <= 1 && endB - start <= 1) return true;
  return endA === endB && endA - start === 2 && a[start] === b[start + 1] && a[start + 1] === b[start];
}
