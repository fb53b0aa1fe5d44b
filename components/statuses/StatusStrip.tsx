import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import FriendAvatar from '@/components/friends/FriendAvatar';
import Icon from '@/components/ui/Icon';
import Label from '@/components/ui/Label';
import Shelf from '@/components/ui/Shelf';
import Touchable from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/metrics';
import { useUserId } from '@/hooks/use-account';
import { usePalette } from '@/hooks/use-palette';
import { useStatuses } from '@/hooks/use-statuses';
import { describeEpisode } from '@/rules/episode-cards';

const MAX_SHOWN = 12;

export default function StatusStrip(): ReactNode {
  const userId = useUserId();
  const card = [styles.card, { backgroundColor: usePalette().surface }];
  const shown =
    useStatuses()
      .statuses?.filter(({ state }) => state === 'live')
      .slice(0, MAX_SHOWN) ?? [];
  const openAll = (): void => router.push('/statuses');
  return (
    <Shelf title="Statuses" onSeeAll={openAll}>
      {shown[0]?.author.id !== userId && (
        <Touchable label="Post a status" onPress={openAll} style={card}>
          <Icon name="plus-circle-outline" tone="accent" size={28} />
          <Label bold>Post</Label>
        </Touchable>
      )}
      {shown.map(({ id, author, text, episode }) => {
        const name = author.id === userId ? 'You' : author.username;
        const watching = episode && describeEpisode(episode);
        return (
          <Touchable
            key={id}
            label={`Status: ${[name, text, watching].filter(Boolean).join(', ')}`}
            onPress={openAll}
            style={card}
          >
            <FriendAvatar member={author} />
            <View style={styles.text}>
              <Label bold numberOfLines={1}>
                {name}
              </Label>
              {text !== '' && (
                <Label size="caption" numberOfLines={1}>
                  {text}
                </Label>
              )}
              {watching && (
                <Label size="caption" tone="accentText" numberOfLines={1}>
                  {watching}
                </Label>
              )}
            </View>
          </Touchable>
        );
      })}
    </Shelf>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
  },
  text: { width: 140 },
});
