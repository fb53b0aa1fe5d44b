import type { ReactNode } from 'react';
import Label from '@/components/ui/Label';
import { formatPosition } from '@/rules/time';
import type { Member } from '@/types/accounts';
import type { PartyComment } from '@/types/parties';

interface CommentLineProps {
  comment: PartyComment;
  friend: Member;
  numberOfLines?: number;
}

export default function CommentLine({ comment, friend, numberOfLines }: CommentLineProps): ReactNode {
  return (
    <Label numberOfLines={numberOfLines}>
      <Label bold>{comment.userId === friend.id ? friend.username : 'You'}</Label>
      <Label size="caption" tone="muted">{` ${formatPosition(comment.atSec)}  `}</Label>
      {comment.text}
    </Label>
  );
}
