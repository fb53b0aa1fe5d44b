import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

type Refetch = (options: { cancelRefetch: boolean }) => unknown;

/** A tab is never mounted again, so its queries would otherwise keep their first answers. */
export function useRefreshOnReturn(refetch: Refetch): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
