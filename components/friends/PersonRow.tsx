import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import MenuRow from '@/components/ui/MenuRow';
import { SPACE } from '@/constants/metrics';
import { usePresence, useRelationChange } from '@/hooks/use-friends';
import { useOpenChat } from '@/hooks/use-open-chat';
import type { Person, Relation } from '@/types/relations';
import FriendAvatar from './FriendAvatar';

const NEXT_STEPS = {
  none: { label: 'Add', spoken: 'Add', change: 'add', kind: 'filled' },
  sent: { label: 'Cancel', spoken: 'Cancel request to', change: 'remove', kind: 'raised' },
  received: { label: 'Accept', spoken: 'Accept', change: 'add', kind: 'filled' },
  friend: undefined,
} as const satisfies Record<Relation, unknown>;

interface PersonRowProps {
  person: Person;
  onMenu(): void;
}

export default function PersonRow({ person, onMenu }: PersonRowProps): ReactNode {
  const { id, username, relation } = person;
  const { mutate, isPending } = useRelationChange(id);
  const openChat = useOpenChat();
  const presence = usePresence(id) ? 'Online' : 'Offline';
  const step = NEXT_STEPS[relation];
  return (
    <MenuRow
      leading={<FriendAvatar member={person} />}
      title={username}
      detail={{ none: undefined, sent: 'Request sent', received: 'Asked you', friend: presence }[relation]}
      onPress={relation === 'friend' ? () => openChat(id) : onMenu}
      trailing={
        <View style={styles.controls}>
          {step && (
            <Button
              kind={step.kind}
              label={step.label}
              spokenLabel={`${step.spoken} ${username}`}
              disabled={isPending}
              onPress={() => mutate(step.change)}
              style={styles.step}
            />
          )}
          {relation === 'received' ? (
            <IconButton
              icon="close"
              label={`Decline ${username}`}
              tone="muted"
              disabled={isPending}
              onPress={() => mutate('remove')}
            />
          ) : (
            <IconButton
              icon="dots-vertical"
              label={`Options for ${username}`}
              tone="muted"
              onPress={onMenu}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.md },
  step: { paddingHorizontal: SPACE.md },
});
