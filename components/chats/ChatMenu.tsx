import { useState, type ReactNode } from 'react';
import BlockDialog from '@/components/friends/BlockDialog';
import ReportSheet from '@/components/safety/ReportSheet';
import ConfirmDialog from '@/components/ui/ConfirmDialog';
import IconButton from '@/components/ui/IconButton';
import OptionSheet, { type SheetOption } from '@/components/ui/OptionSheet';
import { goBack } from '@/components/ui/PageHeader';
import { useChatChange } from '@/hooks/use-chats';
import { callFriend } from '@/store/call-store';
import type { Chat } from '@/types/chats';

interface ChatMenuProps {
  chat: Chat;
}

export default function ChatMenu({ chat }: ChatMenuProps): ReactNode {
  const [shown, show] = useState<'menu' | 'clear' | 'block' | 'report'>();
  const change = useChatChange(chat.id);
  const close = (): void => show(undefined);
  const { member, muted } = chat;
  const options: SheetOption[] = [
    { icon: 'phone-outline', label: 'Voice call', onPress: () => callFriend(member, 'voice') },
    { icon: 'video-outline', label: 'Video call', onPress: () => callFriend(member, 'video') },
    muted
      ? { icon: 'bell-outline', label: 'Unmute', onPress: () => change.mutate('unmute') }
      : { icon: 'bell-off-outline', label: 'Mute', onPress: () => change.mutate('mute') },
    { icon: 'broom', label: 'Clear chat', onPress: () => show('clear') },
    {
      icon: 'flag-outline',
      label: 'Report',
      detail: 'To report one message, press and hold it.',
      onPress: () => show('report'),
    },
    { icon: 'cancel', label: 'Block', destructive: true, onPress: () => show('block') },
  ];
  return (
    <>
      {muted && (
        <IconButton
          icon="bell-off"
          tone="muted"
          label="Muted. Unmute"
          onPress={() => change.mutate('unmute')}
        />
      )}
      <IconButton icon="dots-vertical" label="Chat options" onPress={() => show('menu')} />
      {shown === 'menu' && <OptionSheet title={member.username} options={options} onClose={close} />}
      {shown === 'clear' && (
        <ConfirmDialog
          title="Clear this chat?"
          detail={`The messages so far are hidden on all your devices. ${member.username} still sees them.`}
          confirmLabel="Clear"
          destructive
          busy={change.isPending}
          onConfirm={() => change.mutate('clear', { onSuccess: close })}
          onCancel={close}
        />
      )}
      {shown === 'block' && <BlockDialog member={member} onClose={close} onBlocked={goBack} />}
      {shown === 'report' && (
        <ReportSheet target={{ targetType: 'user', targetId: member.id }} onClose={close} />
      )}
    </>
  );
}
