import { router } from 'expo-router';
import type { ReactNode } from 'react';
import ImageRow from '@/components/ui/ImageRow';
import QueryList from '@/components/ui/QueryList';
import type { StateMessageProps } from '@/components/ui/StateMessage';
import type { PagedQuery } from '@/hooks/use-paged-query';
import { describeClan } from '@/rules/clans';
import type { Clan } from '@/types/clans';

interface ClanListProps {
  clans: PagedQuery<Clan>;
  empty: StateMessageProps;
}

export default function ClanList({ clans, empty }: ClanListProps): ReactNode {
  return (
    <QueryList
      query={clans}
      empty={empty}
      pairsUp
      keyExtractor={(clan) => clan.id}
      renderItem={({ item }) => (
        <ImageRow
          imageUrl={item.coverUrl}
          title={item.name}
          detail={describeClan(item)}
          onPress={() => router.push(`/clan/${item.id}`)}
        />
      )}
    />
  );
}
