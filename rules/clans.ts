import type { Clan, ClanRole } from '@/types/clans';

const RANKS: Record<ClanRole, number> = { owner: 0, moderator: 1, member: 2 };
/** Larger than any instant in epoch milliseconds. */
const RANK_STEP = 1e15;

/** Only someone of higher rank may promote, demote or remove a member. */
export function outranks(role: ClanRole | null | undefined, other: ClanRole): boolean {
  return RANKS[role ?? 'member'] < RANKS[other];
}

export function moderates(role: ClanRole | null | undefined): boolean {
  return outranks(role, 'member');
}

/** Sorts by rank and then by time served in it, which orders both the members list and the succession. */
export function precedenceOf(role: ClanRole, servingSince: number): number {
  return RANKS[role] * RANK_STEP + servingSince;
}

/** "Slice of Life · 3 members" */
export function describeClan({ type, titleName, genre, memberCount }: Clan): string {
  const topic = titleName ?? genre ?? (type === 'open' ? 'Any theme' : 'Series');
  return `${topic} · ${memberCount} ${memberCount === 1 ? 'member' : 'members'}`;
}
