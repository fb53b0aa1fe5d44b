import type { ViewStyle } from 'react-native';

// `pagingEnabled` snaps to the list's own children, and a FlashList's pages lie deeper.
export const PAGER_PROPS = { pagingEnabled: true } as const;
export const SNAP_POINT = { scrollSnapAlign: 'start', scrollSnapStop: 'always' } as ViewStyle;
