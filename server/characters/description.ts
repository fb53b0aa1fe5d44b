import { toPlainText } from '@/server/imports/text-cells';

/** One that is never closed hides the rest, which is safer than showing it. */
const SPOILER = /~!.*?(?:!~|$)/gs;
const ADDRESS = String.raw`\((?:[^()\s]|\([^()\s]*\))*\)`;
const EMBED = new RegExp(String.raw`(?:\b(?:img\d*%?|youtube|webm)|!\[[^\][]*\])${ADDRESS}`, 'gi');
const LINK = new RegExp(String.raw`\[([^\][]*)\]${ADDRESS}`, 'g');
const STRONG = /__|\*\*|~{2,3}/g;
const EMPHASIS = /(?<![\p{L}\p{N}])([_*])(?=\S)([^_*\n]+)(?<=\S)\1(?![\p{L}\p{N}])/gu;

/** AniList's HTML and Markdown as plain text, with what it marks as a spoiler left out. */
export function plainDescription(marked: string): string {
  return String(toPlainText(marked.replace(SPOILER, '')))
    .replace(EMBED, '')
    .replace(LINK, '$1')
    .replace(STRONG, '')
    .replace(EMPHASIS, '$2')
    .split(/\r\n?|\n/)
    .map((line) =>
      line
        .replace(/^#{1,5} /, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
