import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { savePreferences } from '@/services/accounts-api';

/** An account with genres is past onboarding, so saving them is the last step. */
export function useFinishOnboarding(): UseMutationResult<void, Error, string[]> {
  return useMutation({ mutationFn: (genres: string[]) => savePreferences({ genres }) });
}
