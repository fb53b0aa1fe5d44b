import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Avatar from '@/components/ui/Avatar';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import Label from '@/components/ui/Label';
import { GUTTER, RADIUS, SPACE } from '@/constants/metrics';
import { COMMENT_SHADE } from '@/constants/player';
import type { PartyPlayback } from '@/hooks/use-party-playback';
import { useRoom } from '@/hooks/use-room';
import type { Member } from '@/types/accounts';
import type { PartyComment } from '@/types/parties';
import CommentLine from './CommentLine';

/** More would push the timeline off a small phone in landscape. */
const SHOWN_COMMENTS = 2;
const COMMENTS_FADE_AFTER_MS = 10_000;

interface PartyStripProps {
  friend: Member;
  inParty: PartyPlayback;
  /** Newest first. */
  comments: PartyComment[];
  areControlsShown: boolean;
  onComment(): void;
}

function describeParty({ username, id }: Member, { view, isHost }: PartyPlayback): string {
  if (!view.isJoined) return 'Connecting to the party…';
  if (view.isHeld) return 'Stopped on this device. Play to catch up.';
  if (!view.presentIds.includes(id))
    return isHost ? `${username} is not here. You can play anyway.` : `Waiting for ${username}, the host`;
  return isHost ? `Watching with ${username}` : `${username} controls play, pause and seek`;
}

/** Who is here, and the latest comments, over the video. */
export default function PartyStrip({
  friend,
  inParty,
  comments,
  areControlsShown,
  onComment,
}: PartyStripProps): ReactNode {
  const isTight = useRoom() === 'tight';
  const opener = { icon: 'comment-text-outline', label: 'Comments', onPress: onComment } as const;
  const newestId = comments[0]?.id;
  const [fadedId, setFadedId] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setFadedId(newestId), COMMENTS_FADE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [newestId]);
  const shown = areControlsShown || fadedId !== newestId ? comments.slice(0, SHOWN_COMMENTS).reverse() : [];

  return (
    <View aria-live="polite" style={styles.strip}>
      {(areControlsShown || !inParty.view.isJoined) && (
        <View style={styles.status}>
          <Avatar member={friend} size={32} />
          <Label numberOfLines={2} style={styles.statusText}>
            {describeParty(friend, inParty)}
          </Label>
          {isTight ? <IconButton {...opener} /> : <Button kind="tonal" {...opener} />}
        </View>
      )}
      {shown.map((comment) => (
        <View key={comment.id} style={styles.comment}>
          <CommentLine comment={comment} friend={friend} numberOfLines={2} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACE.xs, paddingHorizontal: GUTTER, paddingTop: SPACE.sm, pointerEvents: 'box-none' },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  statusText: { flex: 1, minWidth: 0 },
  comment: {
    alignSelf: 'flex-start',
    maxWidth: 300,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: COMMENT_SHADE,
    pointerEvents: 'none',
  },
});
