import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Avatar from '@/components/ui/Avatar';
import { usePresence } from '@/hooks/use-friends';
import { usePalette } from '@/hooks/use-palette';
import type { Member } from '@/types/accounts';

interface FriendAvatarProps {
  member: Member;
  size?: number;
}

/** An avatar with a dot while that friend is online. */
export default function FriendAvatar({ member, size }: FriendAvatarProps): ReactNode {
  const palette = usePalette();
  const isOnline = usePresence(member.id);
  return (
    <View>
      <Avatar member={member} size={size} />
      {isOnline && (
        <View style={[styles.dot, { backgroundColor: palette.accent, borderColor: palette.surface }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 2,
  },
});
