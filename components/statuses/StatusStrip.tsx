import { router } from 'expo-router';
import type { ReactNode } from 'react';
import SectionHeading from '@/components/ui/SectionHeading';

export default function StatusStrip(): ReactNode {
  return <SectionHeading title="Statuses" onSeeAll={() => router.push('/statuses')} />;
}
