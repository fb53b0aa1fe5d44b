import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACE } from '@/constants/metrics';

/** Rows bring their own gutters, which would double up between two columns. */
const OVERLAP = SPACE.md / 2 - GUTTER;

interface PairedRowProps {
  index: number;
  children: ReactNode;
}

/** Holds an `ImageRow` in one of two columns. */
export default function PairedRow({ index, children }: PairedRowProps): ReactNode {
  return <View style={index % 2 === 0 ? styles.left : styles.right}>{children}</View>;
}

const styles = StyleSheet.create({
  left: { marginRight: OVERLAP, pointerEvents: 'box-none' },
  right: { marginLeft: OVERLAP, pointerEvents: 'box-none' },
});
