import type { ServerContext } from '@/server/context';
import type { Trx } from '@/server/db/schema';

/** A piece of content as it stood when it was reported. */
export interface ReportedContent {
  authorId: string;
  text: string | null;
  mediaKey: string | null;
}

export interface Removal {
  /** Files that must stop being served. */
  mediaKeys: string[];
  /** Whose open screens may be showing it. */
  audience: string[] | 'everyone';
}

/** How the report queue reads and removes one kind of content. */
export interface Reportable {
  /** Undefined when there is no such content, or the reporter may not see it. */
  read(context: ServerContext, reporterId: string, id: string): Promise<ReportedContent | undefined>;
  /** Marks it removed and blanks what it said. Undefined when it is already gone. */
  remove(context: ServerContext, trx: Trx, id: string): Promise<Removal | undefined>;
}
