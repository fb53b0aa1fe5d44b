import type { ReactNode } from 'react';
import type { Member } from '@/types/accounts';
import Picture from './Picture';

interface AvatarProps {
  member: Pick<Member, 'username' | 'avatarUrl'>;
  size?: number;
}

export default function Avatar({ member, size = 44 }: AvatarProps): ReactNode {
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <Picture
      url={member.avatarUrl}
      name={member.username}
      initialsSize={Math.max(12, size * 0.4)}
      style={shape}
    />
  );
}
