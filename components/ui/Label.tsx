import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Tone } from '@/constants/palette';
import { FONTS, TYPE_SCALE, type TypeSize } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';

interface LabelProps extends TextProps {
  size?: TypeSize;
  tone?: Tone;
  bold?: boolean;
  centered?: boolean;
}

export default function Label({
  size = 'body',
  tone = 'text',
  bold,
  centered,
  style,
  ...rest
}: LabelProps): ReactNode {
  const color = usePalette()[tone];
  return (
    <Text
      {...rest}
      style={[TYPE_SCALE[size], bold && styles.bold, centered && styles.centered, { color }, style]}
    />
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: FONTS.bold },
  centered: { textAlign: 'center' },
});
