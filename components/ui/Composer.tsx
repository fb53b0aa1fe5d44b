import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '@/constants/metrics';
import { TYPE_SCALE } from '@/constants/typography';
import { describeError } from '@/hooks/notices';
import { usePalette } from '@/hooks/use-palette';
import DiscardGuard from './DiscardGuard';
import IconButton from './IconButton';
import Label from './Label';

const MAX_SHOWN_LINES = 5;
const CHARACTERS_PER_LINE = 28;

function shownLines(text: string): number {
  const lines = text.split('\n').map((line) => Math.ceil(line.length / CHARACTERS_PER_LINE) || 1);
  return Math.min(
    MAX_SHOWN_LINES,
    lines.reduce((sum, count) => sum + count),
  );
}

interface ComposerProps {
  label: string;
  maxLength: number;
  /** Gets the trimmed text. If it rejects, the text stays and the error shows. */
  onSend(text: string): Promise<void>;
  sendLabel?: string;
  /** For a post that has something else to send, such as a picture. */
  canSendEmpty?: boolean;
  /** Told whether the box holds text that closing it would lose. */
  onDraftChange?(hasDraft: boolean): void;
  /** For a box on a page: names what Back asks about before it drops it, such as "post". */
  draftName?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** One text box with a send button. */
export default function Composer(props: ComposerProps): ReactNode {
  const {
    label,
    maxLength,
    onSend,
    sendLabel = 'Send',
    canSendEmpty,
    onDraftChange,
    draftName,
    leading,
    trailing,
  } = props;
  const palette = usePalette();
  const [text, setText] = useState('');
  const [failure, setFailure] = useState<string>();
  const [isSending, setIsSending] = useState(false);
  const input = useRef<TextInput>(null);
  const { length } = text.trim();
  const isTooLong = length > maxLength;
  const error = isTooLong ? `Use at most ${maxLength} characters. This has ${length}.` : failure;
  const hasDraft = length > 0;
  useEffect(() => onDraftChange?.(hasDraft), [onDraftChange, hasDraft]);

  async function send(): Promise<void> {
    if (isTooLong) return input.current?.focus();
    setIsSending(true);
    setFailure(undefined);
    try {
      await onSend(text.trim());
      // What was typed while it was being sent stays.
      setText((current) => (current.startsWith(text) ? current.slice(text.length).trimStart() : current));
    } catch (cause) {
      setFailure(describeError(cause));
    } finally {
      setIsSending(false);
    }
  }

  return (
    <View style={[styles.composer, { backgroundColor: palette.page }]}>
      {error !== undefined && (
        <Label tone="danger" role="alert" style={styles.error}>
          {error}
        </Label>
      )}
      <View style={styles.row}>
        {leading}
        <TextInput
          ref={input}
          multiline
          // In landscape, Android's keyboard would cover a party's video with an editor of its own.
          disableFullscreenUI
          // A phone's box grows by itself; a browser's has to be told how many rows to show.
          numberOfLines={Platform.OS === 'web' ? shownLines(text) : undefined}
          aria-label={label}
          placeholder={label}
          placeholderTextColor={palette.muted}
          keyboardAppearance={palette.scheme}
          value={text}
          onChangeText={(typed) => {
            setText(typed);
            setFailure(undefined);
          }}
          style={[styles.input, { backgroundColor: palette.surface, color: palette.text }]}
        />
        {trailing}
        <IconButton
          icon="send"
          label={sendLabel}
          tone="accent"
          disabled={isSending || (length === 0 && !canSendEmpty)}
          onPress={() => void send()}
        />
      </View>
      {draftName !== undefined && (
        <DiscardGuard what={draftName} hasChanges={!isSending && (hasDraft || canSendEmpty === true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { padding: SPACE.sm, gap: SPACE.xs },
  error: { paddingHorizontal: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  input: {
    ...TYPE_SCALE.control,
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    maxHeight: MAX_SHOWN_LINES * TYPE_SCALE.control.lineHeight + 2 * SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
  },
});
