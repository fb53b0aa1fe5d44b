import type { ViewStyle } from 'react-native';

/** What makes a list stop on whole pages: props for the list, and a style for each page. */
export const PAGER_PROPS = { pagingEnabled: true, decelerationRate: 'fast' } as const;
export const SNAP_POINT: ViewStyle = {};
