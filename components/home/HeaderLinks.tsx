import { router } from 'expo-router';
import type { ReactNode } from 'react';
import IconButton from '@/components/ui/IconButton';

export default function HeaderLinks(): ReactNode {
  return (
    <>
      <IconButton icon="calendar-month-outline" label="Schedule" onPress={() => router.push('/schedule')} />
      <IconButton icon="download" label="Downloads" onPress={() => router.push('/downloads')} />
      <IconButton icon="cog-outline" label="Settings" onPress={() => router.push('/settings')} />
    </>
  );
}
