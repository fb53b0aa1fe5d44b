import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import Label from '@/components/ui/Label';
import StateMessage from '@/components/ui/StateMessage';
import { GUTTER, SPACE } from '@/constants/metrics';
import type { Playback } from '@/hooks/use-playback';
import { formatPosition } from '@/rules/time';

interface PlaybackPromptProps {
  playback: Playback;
}

/** What the viewer can do when nothing is playing: before a finished episode, at the end, or on a failure. */
export default function PlaybackPrompt({ playback }: PlaybackPromptProps): ReactNode {
  const { episode, phase, positionSec, playFrom } = playback;
  if (phase === 'failed' || !episode) {
    return (
      <StateMessage
        icon="alert-circle-outline"
        title="This episode could not be played"
        detail={playback.failure ?? 'Your place is kept. Check your connection and try again.'}
        action={{ label: 'Try again', onPress: playback.retry }}
      />
    );
  }
  return (
    <View style={styles.prompt}>
      <Label size="shelf" centered>
        You finished episode {episode.number}
      </Label>
      <View style={styles.buttons}>
        {episode.next && (
          <Button icon="skip-next" label={`Next: E${episode.next.number}`} onPress={playback.playNext} />
        )}
        {phase === 'choosing' && positionSec > 0 && (
          <Button
            kind="tonal"
            icon="play"
            label={`Resume ${formatPosition(positionSec)}`}
            onPress={() => playFrom(positionSec)}
          />
        )}
        {playback.canSeek && (
          <Button kind="tonal" icon="replay" label="Start over" onPress={() => playFrom(0)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACE.lg, padding: GUTTER },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.md },
});
