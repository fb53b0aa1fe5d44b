import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '@/constants/palette';
import { useSession } from '@/store/session-store';

/** Provide `PALETTES.dark` around anything drawn over video. */
export const PaletteContext = createContext<Palette>(PALETTES.dark);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export function useChosenPalette(): Palette {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const choice = useSession((session) => session.account?.theme ?? 'system');
  return PALETTES[choice === 'system' ? system : choice];
}
