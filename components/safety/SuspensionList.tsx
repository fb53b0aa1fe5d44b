import type { ReactNode } from 'react';
import QueryList from '@/components/ui/QueryList';
import { useSuspensions } from '@/hooks/use-reports';
import SuspensionRow from './SuspensionRow';

export default function SuspensionList(): ReactNode {
  return (
    <QueryList
      query={useSuspensions()}
      keyExtractor={(suspension) => suspension.id}
      renderItem={({ item }) => <SuspensionRow key={item.id} suspension={item} />}
      empty={{
        icon: 'account-check-outline',
        title: 'Nobody is suspended',
        detail: 'Users suspended from the report queue are listed here.',
      }}
    />
  );
}
