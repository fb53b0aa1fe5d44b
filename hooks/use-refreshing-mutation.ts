import { useMutation, useQueryClient, type QueryKey, type UseMutationResult } from '@tanstack/react-query';

export type Write<Input, Result = void> = UseMutationResult<Result, Error, Input>;

/** A write that stays pending until the lists under `queryKey` show it. */
export function useRefreshingMutation<Input, Result>(
  queryKey: QueryKey,
  write: (input: Input) => Promise<Result>,
): Write<Input, Result> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}
