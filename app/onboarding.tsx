import type { ReactNode } from 'react';
import Page from '@/components/ui/Page';

export default function OnboardingPage(): ReactNode {
  return (
    <Page title="Onboarding" place="first">
      {null}
    </Page>
  );
}
