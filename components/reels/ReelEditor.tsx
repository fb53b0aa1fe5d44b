import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import DiscardGuard from '@/components/ui/DiscardGuard';
import FormField from '@/components/ui/FormField';
import QueryView from '@/components/ui/QueryView';
import { SPACE } from '@/constants/metrics';
import { useEpisodePlayback } from '@/hooks/use-episode-playback';
import { useReelForm } from '@/hooks/use-reel-form';
import { chooseStream } from '@/rules/playback';
import { MAX_CAPTION_LENGTH, MAX_REEL_SEC, MIN_REEL_SEC } from '@/types/reels';
import type { EpisodeCard } from '@/types/titles';
import ReelPreview from './ReelPreview';

interface ReelEditorProps {
  episode: EpisodeCard;
}

export default function ReelEditor({ episode }: ReelEditorProps): ReactNode {
  const playback = useEpisodePlayback(episode.episodeId);
  const { control, submit, isSubmitting, range, isPosted, hasDraft, moveTo } = useReelForm(episode);
  useEffect(() => {
    if (isPosted) router.replace('/reel/mine');
  }, [isPosted]);
  // A number pad has no colon.
  const timeField = { control, keyboardType: 'numbers-and-punctuation', autoCorrect: false } as const;
  return (
    <>
      <QueryView query={playback}>
        {({ id, streams, durationSec }) => {
          const stream = chooseStream(streams, 'sub', 'auto');
          return (
            stream && (
              <ReelPreview
                key={id}
                streamUrl={stream.url}
                durationSec={durationSec}
                {...range}
                onMove={moveTo}
              />
            )
          );
        }}
      </QueryView>
      <View style={styles.times}>
        <View style={styles.time}>
          <FormField {...timeField} name="startSec" label="Start" hint="Minutes:seconds" />
        </View>
        <View style={styles.time}>
          <FormField
            {...timeField}
            name="endSec"
            label="End"
            hint={`${MIN_REEL_SEC} to ${MAX_REEL_SEC} seconds later`}
          />
        </View>
      </View>
      <FormField
        control={control}
        name="caption"
        label="Caption"
        hint={`Up to ${MAX_CAPTION_LENGTH} characters`}
        multiline
      />
      <Button label="Post reel" busy={isSubmitting || isPosted} onPress={submit} />
      <DiscardGuard what="reel" hasChanges={hasDraft} />
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: SPACE.md },
  time: { flex: 1 },
});
