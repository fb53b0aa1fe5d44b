import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { redeemMagicLink } from '@/services/accounts-api';
import { newcomerSchema } from '@/types/accounts';
import { RefusalError } from '@/types/refusal';
import { useCheckedForm } from './use-checked-form';
import { BLANK_NEWCOMER, type FormOf } from './use-entry-forms';

type LinkOutcome = 'signedIn' | 'newcomer' | 'expired' | { suspension: string };

async function tryLink(token: string): Promise<LinkOutcome> {
  try {
    await redeemMagicLink(token);
    return 'signedIn';
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    const { code, message } = error;
    if (code === 'suspended') return { suspension: message };
    if (code === 'details_needed') return 'newcomer';
    if (code === 'link_expired' || code === 'invalid') return 'expired';
    throw error;
  }
}

/** A link works once, so it is sent once: never again on focus, on reconnecting or by a retry of our own. */
export function useLinkOutcome(token: string): UseQueryResult<LinkOutcome> {
  return useQuery({
    queryKey: ['magic-link', token],
    queryFn: () => tryLink(token),
    staleTime: Infinity,
    networkMode: 'always',
    retry: false,
  });
}

export function useNewcomerForm(token: string): FormOf<typeof newcomerSchema> {
  return useCheckedForm(newcomerSchema, BLANK_NEWCOMER, (details) => redeemMagicLink(token, details));
}
