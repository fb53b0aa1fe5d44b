import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { FontSource } from 'expo-font';
import { Platform } from 'react-native';
import { FONTS } from '@/constants/typography';

// The built web page declares Roboto itself and links to the icons in use: see scripts/web-fonts.mjs.
const iconsInUse = Platform.OS === 'web' && document.querySelector<HTMLLinkElement>('link#icon-font');

export const FONT_FILES: Record<string, FontSource> = iconsInUse
  ? { [MaterialCommunityIcons.getFontFamily()]: iconsInUse.href }
  : { [FONTS.regular]: Roboto_400Regular, [FONTS.bold]: Roboto_700Bold, ...MaterialCommunityIcons.font };
