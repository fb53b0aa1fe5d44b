import { router } from 'expo-router';
import type { ReactNode } from 'react';
import MenuRow from '@/components/ui/MenuRow';
import SectionHeading from '@/components/ui/SectionHeading';
import { useAccount } from '@/hooks/use-account';

export default function StaffRows(): ReactNode {
  const isStaff = useAccount((account) => account.role === 'staff');
  if (!isStaff) return null;
  return (
    <>
      <SectionHeading title="Staff" />
      <MenuRow icon="flag-outline" title="Report queue" onPress={() => router.push('/staff/reports')} />
      <MenuRow
        icon="account-lock-outline"
        title="Suspended users"
        onPress={() => router.push('/staff/suspended')}
      />
      <MenuRow
        icon="calendar-edit"
        title="Slots and releases"
        onPress={() => router.push('/staff/schedule')}
      />
      <MenuRow
        icon="newspaper-variant-outline"
        title="Manage news"
        onPress={() => router.push('/staff/news')}
      />
    </>
  );
}
