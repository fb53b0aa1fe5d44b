import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import type { ColorValue } from 'react-native';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/use-palette';

/** Write a name out whole, in quotes: the web build keeps only the glyphs that the source names. */
export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: ColorValue;
}

export default function Icon({ name, size = 22, tone = 'text', color }: IconProps): ReactNode {
  const palette = usePalette();
  return <MaterialCommunityIcons name={name} size={size} color={color ?? palette[tone]} aria-hidden />;
}
