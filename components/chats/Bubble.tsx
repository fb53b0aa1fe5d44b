import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Label from '@/components/ui/Label';
import { GUTTER, RADIUS, SPACE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';

interface BubbleProps {
  isOwn: boolean;
  /** Filled with the accent, for the user's own words. */
  isFilled?: boolean;
  note: string;
  isFailure?: boolean;
  children: ReactNode;
}

/** One line of a conversation, with its time or state beneath. */
export default function Bubble({ isOwn, isFilled, note, isFailure, children }: BubbleProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.line, isOwn && styles.own]}>
      <View style={[styles.bubble, { backgroundColor: isFilled ? palette.filled : palette.surface }]}>
        {children}
      </View>
      <Label size="caption" tone={isFailure ? 'danger' : 'muted'} style={isOwn && styles.ownNote}>
        {note}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start', gap: 2, paddingHorizontal: GUTTER, paddingVertical: SPACE.xs },
  own: { alignItems: 'flex-end' },
  ownNote: { textAlign: 'right' },
  bubble: { maxWidth: '85%', borderRadius: RADIUS.dialog, overflow: 'hidden' },
});
