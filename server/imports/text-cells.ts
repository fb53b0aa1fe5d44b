import { compile } from 'html-to-text';

const htmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'span.markdown_spoiler', format: 'skip' },
  ],
});

export const toPlainText = (value: unknown): unknown =>
  typeof value === 'string' && /[<&]/.test(value)
    ? htmlToText(value).replace(/\s*\n\s*\n\s*/g, '\n\n')
    : value;

export const toOneLine = (value: unknown): unknown =>
  typeof value === 'number' || typeof value === 'string'
    ? String(value).replace(/[\t\r\n\u00a0 ]+/g, ' ')
    : value;
