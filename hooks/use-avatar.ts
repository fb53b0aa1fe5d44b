import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { removeAvatar, uploadAvatar } from '@/services/accounts-api';
import { pickPicture } from '@/services/pick-picture';

async function chooseAvatar(): Promise<void> {
  const uri = await pickPicture({ square: true });
  if (uri !== undefined) await uploadAvatar(uri);
}

export function useChooseAvatar(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: chooseAvatar });
}

export function useRemoveAvatar(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: removeAvatar });
}
