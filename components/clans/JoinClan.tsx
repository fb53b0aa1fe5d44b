import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import StateMessage from '@/components/ui/StateMessage';
import { useClanChange } from '@/hooks/use-clans';
import type { Clan } from '@/types/clans';
import ClanSummary from './ClanSummary';

interface JoinClanProps {
  clan: Clan;
}

export default function JoinClan({ clan }: JoinClanProps): ReactNode {
  const { mutate } = useClanChange(clan.id);
  return (
    <ScrollView>
      <ClanSummary clan={clan} />
      <StateMessage
        icon="account-group-outline"
        title="Posts are for members"
        detail="Join to read them, and to write your own."
        action={{ label: 'Join clan', onPress: () => mutate({ action: 'join' }) }}
      />
    </ScrollView>
  );
}
