import { useEffect, useState, type ReactNode } from 'react';
import {
  FlatList,
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ReportSheet from '@/components/safety/ReportSheet';
import Button from '@/components/ui/Button';
import Composer from '@/components/ui/Composer';
import IconButton from '@/components/ui/IconButton';
import Label from '@/components/ui/Label';
import { GUTTER, SPACE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import type { PartyComments } from '@/hooks/use-party-comments';
import type { Member } from '@/types/accounts';
import { MAX_PARTY_COMMENT_LENGTH } from '@/types/parties';
import CommentLine from './CommentLine';

interface CommentPanelProps {
  friend: Member;
  comments: PartyComments;
  /** Hidden rather than removed, so that a half-typed comment is kept. */
  isShown: boolean;
  onClose(): void;
}

/** Beside the picture in landscape and beneath it in portrait; the video plays on. */
export default function CommentPanel({ friend, comments, isShown, onClose }: CommentPanelProps): ReactNode {
  const { page } = usePalette();
  const { width, height } = useWindowDimensions();
  const { top, right, bottom } = useSafeAreaInsets();
  const [isReporting, setReporting] = useState(false);
  useEffect(() => (isShown ? Keyboard.dismiss : undefined), [isShown]);
  const { items, earlier } = comments;
  const shape = width > height ? [styles.beside, { paddingTop: top }] : { height: height * 0.36 };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.stage, !isShown && styles.hidden]}>
      <View
        role="region"
        aria-label="Live comments"
        style={[styles.panel, shape, { backgroundColor: page, paddingRight: right, paddingBottom: bottom }]}
      >
        <View style={styles.heading}>
          <Label role="heading" size="control" bold style={styles.fill}>
            Comments
          </Label>
          <IconButton
            icon="flag-outline"
            label={`Report ${friend.username}`}
            onPress={() => setReporting(true)}
          />
          <IconButton icon="close" label="Close comments" onPress={onClose} />
        </View>
        {earlier.isError && <Button kind="plain" label="Load earlier comments" onPress={earlier.refetch} />}
        {items.length === 0 ? (
          <Label tone="muted" style={[styles.fill, styles.lines]}>
            {earlier.isLoading ? 'Loading comments…' : `Say something to ${friend.username}.`}
          </Label>
        ) : (
          <FlatList
            inverted
            data={items}
            keyExtractor={(comment) => comment.id}
            renderItem={({ item }) => <CommentLine comment={item} friend={friend} />}
            onEndReached={() => void (earlier.hasNextPage && !earlier.isFetching && earlier.fetchNextPage())}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.lines}
            style={styles.fill}
          />
        )}
        <Composer label="Comment" maxLength={MAX_PARTY_COMMENT_LENGTH} onSend={comments.send} />
      </View>
      {isReporting && (
        <ReportSheet
          target={{ targetType: 'user', targetId: friend.id }}
          onClose={() => setReporting(false)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  hidden: { display: 'none' },
  panel: { flexShrink: 1, justifyContent: 'flex-end' },
  beside: { flexGrow: 1, alignSelf: 'flex-end', width: '40%', maxWidth: 400 },
  heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: SPACE.xs },
  fill: { flex: 1 },
  lines: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingVertical: SPACE.xs },
});
