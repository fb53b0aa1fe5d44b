export const LIBRARY_LISTS = [
  { value: 'watching', label: 'Watching' },
  { value: 'completed', label: 'Completed' },
  { value: 'planned', label: 'Plan to watch' },
] as const;
