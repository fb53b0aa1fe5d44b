import type { ReactNode } from 'react';
import OnboardingSteps from '@/components/account/OnboardingSteps';
import AccountScope from '@/components/root/AccountScope';

export default function OnboardingPage(): ReactNode {
  return (
    <AccountScope>
      <OnboardingSteps />
    </AccountScope>
  );
}
