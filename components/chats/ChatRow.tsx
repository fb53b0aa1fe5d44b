import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import FriendAvatar from '@/components/friends/FriendAvatar';
import CountBadge from '@/components/ui/CountBadge';
import Icon from '@/components/ui/Icon';
import Label from '@/components/ui/Label';
import Touchable from '@/components/ui/Touchable';
import { GUTTER, SPACE } from '@/constants/metrics';
import { usePresence } from '@/hooks/use-friends';
import type { LocalClock } from '@/hooks/use-local-clock';
import { usePalette } from '@/hooks/use-palette';
import { describeMessage } from '@/rules/chats';
import type { Chat } from '@/types/chats';
import { sentAt } from './sent-at';

interface ChatRowProps {
  chat: Chat;
  clock: LocalClock;
}

function previewOf({ lastMessage, member }: Chat): string {
  if (!lastMessage) return 'No messages';
  const isOwn = lastMessage.senderId !== member.id && lastMessage.state === 'live';
  return (isOwn ? 'You: ' : '') + describeMessage(lastMessage);
}

export default function ChatRow({ chat, clock }: ChatRowProps): ReactNode {
  const palette = usePalette();
  const { member, muted, unread, lastMessage } = chat;
  const isOnline = usePresence(member.id);
  const preview = previewOf(chat);
  const time = lastMessage && sentAt(clock, lastMessage.createdAt);
  // What shows comes first and in its order, so that voice control finds the row by it.
  const spoken = [
    member.username,
    time,
    preview,
    unread > 0 && `${unread} unread`,
    muted && 'muted',
    isOnline && 'online',
  ];
  return (
    <Touchable
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => router.push(`/chat/${chat.id}`)}
      style={[styles.row, { backgroundColor: palette.surface }]}
    >
      <FriendAvatar member={member} />
      <View style={styles.text}>
        <View style={styles.line}>
          <Label size="control" bold numberOfLines={1} style={styles.text}>
            {member.username}
          </Label>
          {lastMessage && (
            <Label size="caption" tone="muted">
              {time}
            </Label>
          )}
        </View>
        <View style={styles.line}>
          <Label tone={unread > 0 ? 'text' : 'muted'} numberOfLines={1} style={styles.text}>
            {preview}
          </Label>
          {muted && <Icon name="bell-off" size={18} tone="muted" />}
          <CountBadge count={unread} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.sm,
    marginBottom: 2,
  },
  text: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
