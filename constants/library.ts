export const LIBRARY_LISTS = [
  { value: 'watching', label: 'Watching', icon: 'play-circle-outline' },
  { value: 'completed', label: 'Completed', icon: 'check-circle-outline' },
  { value: 'planned', label: 'Plan to watch', icon: 'bookmark-outline' },
] as const;
