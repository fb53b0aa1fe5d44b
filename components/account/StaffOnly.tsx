import { router } from 'expo-router';
import type { ReactNode } from 'react';
import StateMessage from '@/components/ui/StateMessage';
import { useAccount } from '@/hooks/use-account';

interface StaffOnlyProps {
  children: ReactNode;
}

/** Goes inside a staff page. For anyone else its children never mount, so they ask the server for nothing. */
export default function StaffOnly({ children }: StaffOnlyProps): ReactNode {
  const isStaff = useAccount((account) => account.role === 'staff');
  if (isStaff) return children;
  return (
    <StateMessage
      icon="lock-outline"
      title="Only staff can open this page"
      detail="Whoever runs this server can make your account a staff account."
      action={{ label: 'Go to Home', onPress: () => router.navigate('/') }}
    />
  );
}
