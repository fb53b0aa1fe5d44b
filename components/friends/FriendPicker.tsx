import { router } from 'expo-router';
import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import MenuRow from '@/components/ui/MenuRow';
import QueryView from '@/components/ui/QueryView';
import Sheet from '@/components/ui/Sheet';
import StateMessage from '@/components/ui/StateMessage';
import { useFriends } from '@/hooks/use-friends';
import type { Member } from '@/types/accounts';
import FriendAvatar from './FriendAvatar';

interface FriendPickerProps {
  title: string;
  /** A pick does not call `onClose`: stop rendering the picker here. */
  onPick(member: Member): void;
  onClose(): void;
}

export default function FriendPicker({ title, onPick, onClose }: FriendPickerProps): ReactNode {
  const friends = useFriends();
  function findFriends(): void {
    onClose();
    router.push('/friends');
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <QueryView query={friends}>
        {(members) =>
          members.length === 0 ? (
            <StateMessage
              icon="account-multiple-outline"
              title="No friends yet"
              detail="Find people by their username."
              action={{ label: 'Find friends', onPress: findFriends }}
            />
          ) : (
            members.map((member) => (
              <MenuRow
                key={member.id}
                leading={<FriendAvatar member={member} />}
                title={member.username}
                onPress={() => onPick(member)}
              />
            ))
          )
        }
      </QueryView>
      {friends.hasNextPage && (
        <Button
          kind="plain"
          label="Show more"
          busy={friends.isFetchingNextPage}
          onPress={() => void friends.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}
