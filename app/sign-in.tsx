import type { ReactNode } from 'react';
import Page from '@/components/ui/Page';

export default function SignInPage(): ReactNode {
  return (
    <Page title="SignIn" place="first">
      {null}
    </Page>
  );
}
