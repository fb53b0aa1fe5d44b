import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import ClanButtons from '@/components/clans/ClanButtons';
import ClanFeed from '@/components/clans/ClanFeed';
import JoinClan from '@/components/clans/JoinClan';
import Page from '@/components/ui/Page';
import QueryView from '@/components/ui/QueryView';
import { useClan } from '@/hooks/use-clans';

export default function ClanPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useClan(id);
  return (
    <Page title={query.data?.name ?? 'Clan'} actions={query.data?.role && <ClanButtons clan={query.data} />}>
      <QueryView query={query}>
        {(clan) => (clan.role ? <ClanFeed clan={clan} /> : <JoinClan clan={clan} />)}
      </QueryView>
    </Page>
  );
}
