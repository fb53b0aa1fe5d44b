import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Avatar from '@/components/ui/Avatar';
import Button from '@/components/ui/Button';
import Label from '@/components/ui/Label';
import { SPACE } from '@/constants/metrics';
import { openPlayer } from '@/store/player-store';
import type { Reel } from '@/types/reels';

const DEMO_AUTHOR = { username: 'Demo catalogue', avatarUrl: null };

interface ReelCaptionProps {
  reel: Reel;
}

export default function ReelCaption({ reel }: ReelCaptionProps): ReactNode {
  const author = reel.author ?? DEMO_AUTHOR;
  return (
    <View style={styles.caption}>
      <View style={styles.author}>
        <Avatar member={author} size={32} />
        <Label size="control" bold numberOfLines={1} style={styles.name}>
          {author.username}
        </Label>
      </View>
      {reel.caption !== '' && <Label numberOfLines={6}>{reel.caption}</Label>}
      <Label size="caption" bold numberOfLines={2}>
        {reel.titleName} · Episode {reel.episodeNumber}
      </Label>
      <Button
        icon="play"
        label="Watch episode"
        onPress={() => openPlayer(reel.episodeId, { startSec: reel.startSec, isGlimpse: true })}
        style={styles.watch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1, gap: SPACE.sm, pointerEvents: 'box-none' },
  author: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  name: { flexShrink: 1 },
  watch: { alignSelf: 'flex-start' },
});
