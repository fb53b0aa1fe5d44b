import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Avatar from '@/components/ui/Avatar';
import IconButton from '@/components/ui/IconButton';
import Label from '@/components/ui/Label';
import { GUTTER, RADIUS, SPACE, TOUCH_SIZE } from '@/constants/metrics';
import { useLocalClock } from '@/hooks/use-local-clock';
import { usePalette } from '@/hooks/use-palette';
import type { ClanPost } from '@/types/clans';

interface PostCardProps {
  post: Pick<ClanPost, 'author' | 'text' | 'state' | 'createdAt'>;
  kind: 'post' | 'status';
  onMenu(): void;
  /** The picture or episode that goes with the text. */
  children?: ReactNode;
}

/** Something that a member posted: a clan post or a status. */
export default function PostCard({ post, kind, onMenu, children }: PostCardProps): ReactNode {
  const { author, text, state, createdAt } = post;
  const palette = usePalette();
  const clock = useLocalClock();
  return (
    <View style={[styles.card, { backgroundColor: palette.surface }]}>
      <View style={styles.header}>
        <Avatar member={author} size={36} />
        <View style={styles.byline}>
          <Label bold numberOfLines={1}>
            {author.username}
          </Label>
          <Label size="caption" tone="muted">
            {clock.dayAndTimeOf(createdAt)}
          </Label>
        </View>
        {state === 'live' && (
          <IconButton
            icon="dots-vertical"
            label={`Options for ${author.username}’s ${kind}`}
            tone="muted"
            onPress={onMenu}
          />
        )}
      </View>
      {state === 'removed' && <Label tone="muted">{`This ${kind} was removed.`}</Label>}
      {text !== '' && (
        <Label size="control" selectable>
          {text}
        </Label>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: GUTTER,
    marginBottom: SPACE.md,
    padding: SPACE.md,
    gap: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  header: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginRight: -SPACE.sm,
  },
  byline: { flex: 1 },
});
