import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GUTTER, RADIUS, ROW_HEIGHT, SPACE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import { useRoom } from '@/hooks/use-room';
import Label from './Label';
import Picture from './Picture';
import Touchable from './Touchable';

interface ImageRowProps {
  imageUrl: string | null | undefined;
  /** Names the placeholder, where that is not `title`. */
  imageName?: string;
  title: string;
  detail?: string;
  spokenLabel?: string;
  onPress(): void;
  onLongPress?(): void;
  /** Beneath the text, such as a progress bar. */
  children?: ReactNode;
  /** Buttons at the right, outside the row's own press. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A narrower picture leaves a tight row enough room for its words. */
export function useRowImageWidth(): number {
  return useRoom() === 'tight' ? 56 : ROW_HEIGHT;
}

export default function ImageRow(props: ImageRowProps): ReactNode {
  const {
    imageUrl,
    title,
    imageName = title,
    detail,
    spokenLabel,
    onPress,
    onLongPress,
    children,
    trailing,
    style,
  } = props;
  const palette = usePalette();
  const width = useRowImageWidth();
  return (
    <View style={[styles.row, { backgroundColor: palette.surface }, style]}>
      <Touchable
        label={spokenLabel ?? [title, detail].filter(Boolean).join(', ')}
        onPress={() => onPress()}
        onLongPress={onLongPress}
        style={styles.main}
      >
        <Picture url={imageUrl} name={imageName} initialsSize={width * 0.35} style={{ width }} />
        <View style={styles.text}>
          <Label bold numberOfLines={2}>
            {title}
          </Label>
          {detail !== undefined && (
            <Label size="caption" tone="muted" numberOfLines={3}>
              {detail}
            </Label>
          )}
          {children}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    marginBottom: SPACE.md,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  main: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', minHeight: ROW_HEIGHT },
  text: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
