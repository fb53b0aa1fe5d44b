import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Avatar from '@/components/ui/Avatar';
import { sentAt } from '@/components/chats/sent-at';
import IconButton from '@/components/ui/IconButton';
import Label from '@/components/ui/Label';
import { GUTTER, SPACE } from '@/constants/metrics';
import type { LocalClock } from '@/hooks/use-local-clock';
import type { ReelComment } from '@/types/reels';

interface CommentRowProps {
  comment: ReelComment;
  clock: LocalClock;
  onOptions(): void;
}

export default function CommentRow({
  comment: { author, text, createdAt },
  clock,
  onOptions,
}: CommentRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Avatar member={author} size={36} />
      <View style={styles.text}>
        <Label size="caption" tone="muted" numberOfLines={1}>
          {author.username} · {sentAt(clock, createdAt)}
        </Label>
        <Label>{text}</Label>
      </View>
      <IconButton
        icon="dots-vertical"
        tone="muted"
        label={`Options for ${author.username}'s comment`}
        onPress={onOptions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.md,
    paddingLeft: GUTTER,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  text: { flex: 1 },
});
