import { createContext, useContext } from 'react';
import { useSession } from '@/store/session-store';
import type { Account } from '@/types/accounts';

/** The account as it was at sign-in, which screens still read for the moment that they take to close. */
export const SignedInAccount = createContext<Account | null>(null);

/** For screens behind sign-in. */
export function useAccount<Part>(select: (account: Account) => Part): Part {
  const atSignIn = useContext(SignedInAccount);
  return useSession(({ account }) => {
    const known = account ?? atSignIn;
    if (!known) throw new Error('useAccount was called outside a signed-in screen.');
    return select(known);
  });
}

export function useUserId(): string {
  return useAccount((account) => account.id);
}
