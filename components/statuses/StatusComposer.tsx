import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Composer from '@/components/ui/Composer';
import Label from '@/components/ui/Label';
import { GUTTER, SPACE } from '@/constants/metrics';
import { useCurrentEpisode, usePostStatus } from '@/hooks/use-statuses';
import { describeEpisode } from '@/rules/episode-cards';
import { MAX_STATUS_LENGTH } from '@/types/statuses';

export default function StatusComposer(): ReactNode {
  const episode = useCurrentEpisode();
  const post = usePostStatus();
  return (
    <View style={styles.composer}>
      <Label tone={episode ? 'accentText' : 'muted'} numberOfLines={2} style={styles.note}>
        {episode
          ? `Posts with ${describeEpisode(episode)}`
          : 'Watch an episode, and your next status will show it.'}
      </Label>
      <Composer
        label="Your status"
        draftName="status"
        sendLabel="Post status"
        maxLength={MAX_STATUS_LENGTH}
        onSend={(text) => post({ text, episodeId: episode?.episodeId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { paddingBottom: SPACE.sm, paddingHorizontal: SPACE.sm },
  note: { paddingHorizontal: GUTTER - SPACE.sm },
});
