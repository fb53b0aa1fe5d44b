import { useMutation } from '@tanstack/react-query';
import { savePreferences } from '@/services/accounts-api';
import type { Preferences } from '@/types/accounts';

export function useSavePreferences(): (changes: Partial<Preferences>) => void {
  return useMutation({ mutationFn: savePreferences }).mutate;
}
