import type { ReactNode } from 'react';
import MenuRow from '@/components/ui/MenuRow';
import { useTestAlert } from '@/hooks/use-alerts';

export default function TestAlertRow(): ReactNode {
  return (
    <MenuRow
      icon="bell-ring-outline"
      title="Send a test alert"
      detail="See how alerts look on this device"
      onPress={useTestAlert()}
    />
  );
}
