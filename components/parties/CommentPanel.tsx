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
import type { ReportTarget } from '@/types/reports';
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
  const [reported, setReported] = useState<ReportTarget>();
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
            onPress={() => setReported({ targetType: 'user', targetId: friend.id })}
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
            renderItem={({ item }) => (
              <View style={styles.line}>
                <View style={styles.fill}>
                  <CommentLine comment={item} friend={friend} />
                </View>
                {item.userId === friend.id && (
                  <IconButton
                    icon="flag-outline"
                    label={`Report comment: ${item.text}`}
                    onPress={() => setReported({ targetType: 'comment', targetId: item.id })}
                  />
                )}
              </View>
            )}
            onEndReached={() => void (earlier.hasNextPage && !earlier.isFetching && earlier.fetchNextPage())}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.lines}
            style={styles.fill}
          />
        )}
        <Composer label="Comment" maxLength={MAX_PARTY_COMMENT_LENGTH} onSend={comments.send} />
      </View>
      {reported && <ReportSheet target={reported} onClose={() => setReported(undefined)} />}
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
  // The flags line up with the heading's buttons.
  line: { flexDirection: 'row', alignItems: 'center', marginRight: SPACE.xs - GUTTER },
  lines: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingVertical: SPACE.xs },
});
