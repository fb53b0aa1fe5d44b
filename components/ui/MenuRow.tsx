import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GUTTER, SPACE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import CountBadge from './CountBadge';
import Icon, { type IconName } from './Icon';
import Label from './Label';
import Touchable from './Touchable';

interface MenuRowProps {
  icon?: IconName;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  title: string;
  detail?: string;
  count?: number;
  destructive?: boolean;
  onPress?(): void;
  /** A press on the words of a row whose own control, at the right, is what a screen reader finds. */
  onPressWords?(): void;
  /** Controls at the right, in place of the chevron. */
  trailing?: ReactNode;
}

export default function MenuRow({
  icon,
  leading,
  title,
  detail,
  count = 0,
  destructive,
  onPress,
  onPressWords,
  trailing,
}: MenuRowProps): ReactNode {
  const palette = usePalette();
  // A long username has nowhere to wrap.
  const isOneWord = /^\w+$/.test(title);
  const content = (
    <>
      {icon ? <Icon name={icon} size={24} tone={destructive ? 'danger' : 'accent'} /> : leading}
      <View style={styles.text}>
        <Label size="control" bold tone={destructive ? 'danger' : 'text'} numberOfLines={isOneWord ? 1 : 3}>
          {title}
        </Label>
        {detail !== undefined && <Label tone="muted">{detail}</Label>}
      </View>
      <CountBadge count={count} />
      {onPress && !trailing && <Icon name="chevron-right" tone="muted" />}
    </>
  );
  const spokenLabel = [title, detail, count].filter(Boolean).join(', ');
  return (
    <View style={[styles.row, { backgroundColor: palette.surface }]}>
      {onPress ? (
        <Touchable label={spokenLabel} onPress={() => onPress()} style={styles.main}>
          {content}
        </Touchable>
      ) : onPressWords ? (
        <Pressable accessible={false} tabIndex={-1} onPress={onPressWords} style={styles.main}>
          {content}
        </Pressable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: GUTTER,
    marginBottom: 2,
  },
  main: {
    flex: 1,
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  text: { flex: 1 },
});
