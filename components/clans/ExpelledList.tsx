import type { ReactNode } from 'react';
import Avatar from '@/components/ui/Avatar';
import Button from '@/components/ui/Button';
import MenuRow from '@/components/ui/MenuRow';
import QueryList from '@/components/ui/QueryList';
import { useClanChange, useExpelled } from '@/hooks/use-clans';

interface ExpelledListProps {
  clanId: string;
}

export default function ExpelledList({ clanId }: ExpelledListProps): ReactNode {
  const { mutate } = useClanChange(clanId);
  return (
    <QueryList
      query={useExpelled(clanId)}
      keyExtractor={(member) => member.id}
      empty={{
        icon: 'account-check-outline',
        title: 'Nobody is kept out',
        detail: 'Members whom you remove are listed here.',
      }}
      renderItem={({ item }) => (
        <MenuRow
          leading={<Avatar member={item} />}
          title={item.username}
          trailing={
            <Button
              kind="raised"
              label="Let back"
              spokenLabel={`Let back ${item.username}`}
              onPress={() => mutate({ action: 'readmit', userId: item.id })}
            />
          }
        />
      )}
    />
  );
}
