import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { signOut } from '@/services/sign-out';

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: signOut });
}
