import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import Label from '@/components/ui/Label';
import { GUTTER, RADIUS, SPACE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import type { Playback } from '@/hooks/use-playback';
import { formatPosition } from '@/rules/time';

/** About the length of the closing credits. */
const OFFER_NEXT_WITHIN_SEC = 90;

interface PlaybackNotesProps {
  playback: Playback;
  areControlsShown: boolean;
  /** Given, the subtitles could not be loaded. */
  retrySubtitles?(): void;
}

/** Offers and notices in a corner. None of them interrupts the video. */
export default function PlaybackNotes({
  playback,
  areControlsShown,
  retrySubtitles,
}: PlaybackNotesProps): ReactNode {
  const surface = { backgroundColor: usePalette().surface };
  const { episode, elsewhereSec, choices, phase, positionSec } = playback;
  if (!episode) return null;
  const lacksDub = choices.wanted.audio === 'dub' && choices.stream?.audio === 'sub';
  const isInCredits = phase === 'watching' && episode.durationSec - positionSec < OFFER_NEXT_WITHIN_SEC;
  return (
    <View aria-live="polite" style={styles.notes}>
      {elsewhereSec !== undefined && (
        <View style={[styles.note, surface]}>
          <Button
            icon="devices"
            label={`Jump to ${formatPosition(elsewhereSec)}`}
            onPress={() => {
              playback.seekTo(elsewhereSec);
              playback.dismissElsewhere();
            }}
          />
          <IconButton icon="close" label="Stay here" onPress={playback.dismissElsewhere} />
        </View>
      )}
      {lacksDub && areControlsShown && (
        <Label style={[styles.note, styles.text, surface]}>
          No dub for this episode yet. Playing subbed.
        </Label>
      )}
      {retrySubtitles && (
        <Button
          kind="tonal"
          icon="refresh"
          label="Subtitles did not load. Try again"
          onPress={retrySubtitles}
        />
      )}
      {isInCredits && episode.next && (
        <Button icon="skip-next" label={`Next: E${episode.next.number}`} onPress={playback.playNext} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { alignItems: 'flex-end', gap: SPACE.sm, padding: GUTTER, pointerEvents: 'box-none' },
  note: { flexDirection: 'row', borderRadius: RADIUS.control },
  text: { padding: SPACE.sm },
});
