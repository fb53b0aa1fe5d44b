import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Composer from '@/components/ui/Composer';
import Icon from '@/components/ui/Icon';
import Label from '@/components/ui/Label';
import Touchable from '@/components/ui/Touchable';
import { CONTROL_HEIGHT, GUTTER, SPACE } from '@/constants/metrics';
import { useClearOfMiniPlayer } from '@/hooks/use-mini-player-floor';
import { usePalette } from '@/hooks/use-palette';
import { useMessageActions } from '@/hooks/use-send-message';
import { useVoiceRecorder } from '@/hooks/use-voice-recorder';
import { formatPosition } from '@/rules/time';
import { MAX_MESSAGE_LENGTH, MAX_VOICE_SEC, type Chat } from '@/types/chats';
import MicrophonePrompt from './MicrophonePrompt';

const CANCEL_SLIDE = 80;
/** The press lasts wherever the finger wanders. */
const WHOLE_SCREEN = 2000;

interface MessageBoxProps {
  chat: Chat;
}

export default function MessageBox({ chat }: MessageBoxProps): ReactNode {
  const palette = usePalette();
  const { sendText, sendVoice } = useMessageActions(chat.id);
  const { elapsedSec, isDenied, dismissDenial, hold, release } = useVoiceRecorder(sendVoice);
  const keepClear = useClearOfMiniPlayer();
  const pressedAtX = useRef(0);
  const isRecording = elapsedSec !== undefined;
  const microphone = (
    <Touchable
      label="Hold to record a voice note"
      pressRetentionOffset={WHOLE_SCREEN}
      onPressIn={({ nativeEvent }) => {
        pressedAtX.current = nativeEvent.pageX;
        hold();
      }}
      onPressOut={({ nativeEvent }) =>
        release(pressedAtX.current - nativeEvent.pageX > CANCEL_SLIDE ? 'cancel' : 'send')
      }
      // With a handler here, a phone's browser keeps its own long-press menu away.
      onLongPress={() => undefined}
      style={[styles.microphone, isRecording && { backgroundColor: palette.dangerFilled }]}
    >
      <Icon name="microphone" size={24} tone={isRecording ? 'onFilled' : 'accent'} />
    </Touchable>
  );
  return (
    <View onLayout={keepClear}>
      {isRecording && (
        <View style={styles.strip}>
          <Label bold tone="danger">
            Recording {formatPosition(elapsedSec)} / {formatPosition(MAX_VOICE_SEC)}
          </Label>
          <Label tone="muted">Slide left to cancel</Label>
        </View>
      )}
      {!chat.canSend && (
        <Label tone="muted" centered style={styles.closed}>
          You and {chat.member.username} are no longer friends, so you cannot send messages here.
        </Label>
      )}
      {/* Hidden rather than removed, so that typed text is still there if they become friends again. */}
      <View style={!chat.canSend && styles.hidden}>
        <Composer
          label="Message"
          draftName="message"
          maxLength={MAX_MESSAGE_LENGTH}
          onSend={sendText}
          trailing={microphone}
        />
      </View>
      {isDenied && <MicrophonePrompt onClose={dismissDenial} />}
    </View>
  );
}

const styles = StyleSheet.create({
  microphone: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: CONTROL_HEIGHT / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.sm,
  },
  closed: { padding: GUTTER },
  hidden: { display: 'none' },
});
