import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Label from '@/components/ui/Label';
import ProgressBar from '@/components/ui/ProgressBar';
import Touchable from '@/components/ui/Touchable';
import { CONTROL_HEIGHT, SPACE } from '@/constants/metrics';
import { useVoiceNote } from '@/hooks/use-voice-note';
import { formatPosition } from '@/rules/time';
import type { Message } from '@/types/chats';

interface VoiceNoteProps {
  message: Message;
  onLongPress?(): void;
}

export default function VoiceNote({ message, onLongPress }: VoiceNoteProps): ReactNode {
  const { playback, toggle } = useVoiceNote(message);
  const durationSec = message.durationSec ?? 1;
  const isRunning = playback !== undefined && playback.state !== 'paused';
  return (
    <Touchable
      label={`${isRunning ? 'Pause' : 'Play'} voice note, ${formatPosition(durationSec)}`}
      aria-busy={playback?.state === 'loading'}
      onPress={toggle}
      onLongPress={onLongPress}
      style={styles.note}
    >
      <Icon name={isRunning ? 'pause-circle' : 'play-circle'} size={32} tone="accent" />
      <View style={styles.track}>
        <ProgressBar label="Played" fraction={(playback?.positionSec ?? 0) / durationSec} />
      </View>
      <Label size="caption" tone="muted">
        {formatPosition(playback?.positionSec ?? durationSec)}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: {
    width: 220,
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.md,
  },
  track: { flex: 1 },
});
