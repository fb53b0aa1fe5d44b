import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '@/components/ui/IconButton';
import Label from '@/components/ui/Label';
import { RADIUS, SPACE } from '@/constants/metrics';
import { VIDEO_SHADE } from '@/constants/player';
import { useReelLike } from '@/hooks/use-reel';
import type { Reel } from '@/types/reels';
import type { ReelDialog } from './ReelDialogs';

const ICON_SIZE = 28;

interface ReelActionsProps {
  reel: Reel;
  onOpen(kind: ReelDialog['kind']): void;
}

export default function ReelActions({ reel, onOpen }: ReelActionsProps): ReactNode {
  const { liked, likeCount, toggle } = useReelLike(reel);
  const tally = (count: number): ReactNode => (
    <Label size="caption" bold centered aria-hidden>
      {count.toLocaleString()}
    </Label>
  );
  return (
    <View style={styles.actions}>
      <View>
        <IconButton
          icon={liked ? 'heart' : 'heart-outline'}
          tone={liked ? 'danger' : 'text'}
          size={ICON_SIZE}
          label={`Like, ${likeCount}`}
          checked={liked}
          onPress={toggle}
        />
        {tally(likeCount)}
      </View>
      <View>
        <IconButton
          icon="comment-outline"
          size={ICON_SIZE}
          label={`Comments, ${reel.commentCount}`}
          onPress={() => onOpen('comments')}
        />
        {tally(reel.commentCount)}
      </View>
      <IconButton
        icon="share-variant-outline"
        size={ICON_SIZE}
        label="Share to chat"
        onPress={() => onOpen('share')}
      />
      {reel.author && (
        <IconButton
          icon="dots-horizontal"
          size={ICON_SIZE}
          label="Reel options"
          onPress={() => onOpen('options')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACE.xs, borderRadius: RADIUS.dialog, backgroundColor: VIDEO_SHADE },
});
