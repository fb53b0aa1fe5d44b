import { useWindowDimensions } from 'react-native';

const TIGHT_BELOW = 340;
const WIDE_FROM = 700;

/** How much room a line of text has. Large text makes a usual phone as tight as a small one. */
export function useRoom(): 'tight' | 'usual' | 'wide' {
  const { width, fontScale } = useWindowDimensions();
  const room = width / Math.max(1, fontScale);
  return room < TIGHT_BELOW ? 'tight' : room < WIDE_FROM ? 'usual' : 'wide';
}
