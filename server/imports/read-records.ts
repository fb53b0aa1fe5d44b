import { readFile, stat } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { RefusalError } from '@/types/refusal';
import { mediaOfSavedPage } from './anilist';
import { columnKey } from './cells';

/** One row or object of an import, under the names that the file uses. */
export interface SourceRecord {
  /** Such as "Row 12", for messages. */
  place: string;
  values: Record<string, unknown>;
}

const MAX_FILE_MB = 200;
const DELIMITERS = [',', ';', '\t'];

function refuse(cause: string): never {
  throw new RefusalError('invalid', `Nothing was imported. ${cause}`);
}

function decode(bytes: Uint8Array, encoding: string): string {
  try {
    const text = new TextDecoder(encoding, { fatal: true }).decode(bytes);
    if (!text.includes('\0')) return text;
  } catch {
    // Refused below, with the same advice.
  }
  return refuse(
    `The file is not ${encoding} text. Save it as UTF-8 CSV or JSON, or pass --encoding (such as windows-1252, shift_jis or utf-16le).`,
  );
}

function parseJson(text: string, place: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    return refuse(`${place} is not valid JSON: ${(error as Error).message}`);
  }
}

function toRecord(value: unknown, place: string): SourceRecord {
  if (typeof value !== 'object' || !value || Array.isArray(value)) refuse(`${place} is not an object.`);
  return { place, values: value as SourceRecord['values'] };
}

function readJson(text: string): SourceRecord[] {
  const isJsonLines = /^\s*\{[^\n]*\}\s*\n\s*\{/.test(text);
  if (isJsonLines) {
    return text.split('\n').flatMap((line, index) => {
      const place = `Line ${index + 1}`;
      return line.trim() ? mediaOfSavedPage(parseJson(line, place)).map((item) => toRecord(item, place)) : [];
    });
  }
  const items = [parseJson(text, 'The file')].flat().flatMap(mediaOfSavedPage);
  return items.map((item, index) => toRecord(item, `Row ${index + 1}`));
}

function splitRows(text: string, delimiter: string, firstLine: number): string[][] {
  const split = (allowStrayQuotes: boolean): string[][] =>
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      from_line: firstLine,
      ltrim: delimiter !== '\t',
      relax_quotes: allowStrayQuotes,
      relax_column_count: true,
    });
  try {
    return split(false);
  } catch (error) {
    const { message, records } = error as Error & { records: number };
    try {
      // A quote typed inside a name is harmless, unless it swallowed the rows after it.
      const rows = split(true);
      if (!rows.some((cells) => cells.some((cell) => /[\r\n]/.test(cell)))) return rows;
    } catch {
      // The strict reading names the row better.
    }
    return refuse(`Row ${firstLine + records}: ${message}`);
  }
}

function readCsv(text: string): SourceRecord[] {
  // Every format has an externalId column, which shows the header's line and its delimiter.
  const lines = text.split(/\r\n|\r|\n/, 50);
  const isHeader = (line: string): boolean =>
    line.split(/[,;\t]/).some((cell) => columnKey(cell.replaceAll('"', '')) === 'externalid');
  const headerAt = lines.findIndex(isHeader);
  if (headerAt < 0)
    refuse('The file needs a header row with an externalId column, separated by commas, semicolons or tabs.');
  const delimiter = DELIMITERS.find((candidate) => lines[headerAt]?.includes(candidate)) ?? ',';
  const [header = [], ...body] = splitRows(text, delimiter, headerAt + 1);
  const keys = header.map(columnKey);
  const repeated = header.find((_, column) => keys[column] && keys.indexOf(keys[column]) !== column);
  if (repeated) refuse(`The column ${repeated} appears twice.`);
  return body.flatMap((cells, index) => {
    // Counted as a spreadsheet does, with the header and empty rows.
    const place = `Row ${headerAt + index + 2}`;
    if (cells.every((cell) => !cell.trim())) return [];
    if (cells.slice(header.length).some((cell) => cell.trim())) {
      refuse(
        `${place} has ${cells.length} cells, but the header has ${header.length}. Put quotes around text that holds "${delimiter}".`,
      );
    }
    const named = header.flatMap((name, column) =>
      keys[column] ? [[name.trim(), cells[column] ?? '']] : [],
    );
    return { place, values: Object.fromEntries(named) };
  });
}

/** Reads CSV, a JSON array, JSON Lines or a saved AniList page, judged by content. */
export async function readRecords(
  file: string,
  { encoding = 'utf-8' }: { encoding?: string } = {},
): Promise<SourceRecord[]> {
  if ((await stat(file)).size > MAX_FILE_MB * 2 ** 20)
    refuse(`The file is over ${MAX_FILE_MB} MB. Split it.`);
  const text = decode(await readFile(file), encoding);
  if (!text.trim()) refuse('The file is empty.');
  return /^\s*[[{]/.test(text) ? readJson(text) : readCsv(text);
}
