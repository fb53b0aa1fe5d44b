import { TextDecoder } from 'node:util';
import { RefusalError } from '@/types/refusal';

const BYTE_ORDER_MARKS: [encoding: string, mark: number[]][] = [
  ['utf-8', [0xef, 0xbb, 0xbf]],
  ['utf-16le', [0xff, 0xfe]],
  ['utf-16be', [0xfe, 0xff]],
];

function strictDecoder(encoding: string): TextDecoder {
  try {
    return new TextDecoder(encoding, { fatal: true });
  } catch {
    throw new RefusalError('invalid', `--encoding ${encoding} is not a known encoding.`, 'encoding');
  }
}

/** A byte order mark outranks the option. Nothing is guessed, since a wrong guess garbles text unnoticed. */
export function decodeSubtitles(bytes: Uint8Array, name: string, encoding = 'utf-8'): string {
  const marked = BYTE_ORDER_MARKS.find(([, mark]) => mark.every((byte, index) => bytes[index] === byte));
  const decoder = strictDecoder(marked?.[0] ?? encoding);
  const refusal = new RefusalError(
    'invalid',
    `${name} is not ${decoder.encoding.toUpperCase()} text. Name its encoding with --encoding, such as windows-1252, shift_jis or utf-16le.`,
    'encoding',
  );
  let text: string;
  try {
    // Streaming avoids a shortcut in some Node releases that reads windows-1252 as Latin-1.
    text = decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    throw refusal;
  }
  // Unmarked UTF-16 passes for UTF-8 with a null beside each letter.
  if (text.slice(0, 4).includes('\0')) throw refusal;
  return text.replace(/\r\r\n|\r\n?/g, '\n');
}
