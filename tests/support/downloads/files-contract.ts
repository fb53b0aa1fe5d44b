import type { EpisodeFiles } from '@/services/downloads/episode-files';

/** What differs between the platforms. This file also runs in Chromium, so it imports no test library. */
export interface Platform {
  open(userId: string): EpisodeFiles;
  /** Reads an address as a player or a picture would. */
  readUri(uri: string): Promise<Uint8Array>;
}

function same(found: unknown, wanted: unknown): void {
  if (JSON.stringify(found) !== JSON.stringify(wanted))
    throw new Error(`Found ${JSON.stringify(found)}, not ${JSON.stringify(wanted)}`);
}
const utf8 = (text: string) => new TextEncoder().encode(text);

type Clause = (tools: {
  files: EpisodeFiles;
  reopen(userId?: string): EpisodeFiles;
  textAt(uri: Promise<string>): Promise<string>;
}) => Promise<void>;

export const FILES_CONTRACT: Record<string, Clause> = {
  async 'asking about an unknown episode finds nothing and makes nothing'({ files }) {
    same([await files.videoBytes('a'), await files.hasExtra('a', 'cover.webp')], [0, false]);
    await files.remove('a');
    same(await files.episodeIds(), []);
  },
  async 'ranges join into one video, which outlasts a restart'({ files, reopen, textAt }) {
    const ranges = Array.from({ length: 12 }, (_, index) => `range ${index}`.padEnd(10));
    for (const [index, range] of [...ranges, 'end'].entries())
      await files.writeVideo('a', index * 10, utf8(range));
    same(await reopen().videoBytes('a'), 123);
    same(await textAt(reopen().videoUri('a')), `${ranges.join('')}end`);
  },
  async 'a range written again replaces itself and nothing else'({ files, textAt }) {
    for (const offset of [0, 3, 6]) await files.writeVideo('a', offset, utf8('old'));
    await files.videoUri('a');
    await files.writeVideo('a', 3, utf8('new'));
    same([await files.videoBytes('a'), await textAt(files.videoUri('a'))], [9, 'oldnewold']);
  },
  async 'the caller may reuse its buffer, and pass part of one'({ files, textAt }) {
    const buffer = utf8('abcd');
    await files.writeVideo('a', 0, buffer);
    await files.writeVideo('a', 4, buffer.fill(120).subarray(1, 3));
    same(await textAt(files.videoUri('a')), 'abcdxx');
  },
  async 'subtitles keep their characters, can be replaced, and are no part of the video'({ files, textAt }) {
    await files.writeExtra('a', 'track-0.vtt', utf8('a much longer first version'));
    await files.extraUri('a', 'track-0.vtt');
    await files.writeExtra('a', 'track-0.vtt', utf8('夜間飛行 ✈'));
    same(
      [await files.readExtra('a', 'track-0.vtt'), await textAt(files.extraUri('a', 'track-0.vtt'))],
      ['夜間飛行 ✈', '夜間飛行 ✈'],
    );
    same([await files.hasExtra('a', 'track-0.vtt'), await files.videoBytes('a')], [true, 0]);
  },
  async 'removing takes all of one episode, which can then start afresh'({ files, textAt }) {
    for (const id of ['a', 'b']) await files.writeVideo(id, 0, utf8('first'));
    await files.writeExtra('a', 'cover.webp', utf8('cover'));
    await files.videoUri('a');
    await files.remove('a');
    same([await files.episodeIds(), await files.hasExtra('a', 'cover.webp')], [['b'], false]);
    await files.writeVideo('a', 0, utf8('2nd'));
    same([await textAt(files.videoUri('a')), await textAt(files.videoUri('b'))], ['2nd', 'first']);
  },
  async "one account neither sees nor removes another's files"({ files, reopen }) {
    await files.writeVideo('a', 0, utf8('mine'));
    const other = reopen('someone-else');
    same([await other.episodeIds(), await other.videoBytes('a')], [[], 0]);
    await other.remove('a');
    same(await files.videoBytes('a'), 4);
  },
  async 'there is a figure for the free space'({ files }) {
    const free = await files.freeBytes();
    same(Number.isFinite(free) && free > 1e6, true);
  },
};

export function checkClause(name: string, { open, readUri }: Platform): Promise<void> {
  const own = crypto.randomUUID();
  return FILES_CONTRACT[name]({
    files: open(own),
    reopen: (userId = own) => open(userId),
    textAt: async (uri) => new TextDecoder().decode(await readUri(await uri)),
  });
}
