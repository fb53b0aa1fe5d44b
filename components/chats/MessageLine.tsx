import type { ReactNode } from 'react';
import { describeMessage } from '@/rules/chats';
import type { Member } from '@/types/accounts';
import type { Message } from '@/types/chats';
import Bubble from './Bubble';
import BubbleText from './BubbleText';
import SharedCard from './SharedCard';
import VoiceNote from './VoiceNote';

interface MessageLineProps {
  message: Message;
  friend: Member;
  time: string;
  onReport(messageId: string): void;
}

export default function MessageLine({ message, friend, time, onReport }: MessageLineProps): ReactNode {
  const isOwn = message.senderId !== friend.id;
  const isLive = message.state === 'live';
  const isWords = isLive && message.type === 'text';
  const onLongPress = isLive && !isOwn ? () => onReport(message.id) : undefined;

  function content(): ReactNode {
    if (isLive && message.type === 'voice') return <VoiceNote message={message} onLongPress={onLongPress} />;
    if (message.episode ?? message.clip) return <SharedCard message={message} onLongPress={onLongPress} />;
    const text =
      isWords || !isLive ? describeMessage(message) : `This ${message.type} is no longer available`;
    const wordsTone = isOwn ? 'onFilled' : 'text';
    return (
      <BubbleText
        text={text}
        speaker={isOwn ? 'You' : friend.username}
        tone={isWords ? wordsTone : 'muted'}
        onLongPress={onLongPress}
      />
    );
  }
  return (
    <Bubble isOwn={isOwn} isFilled={isOwn && isWords} note={time}>
      {content()}
    </Bubble>
  );
}
