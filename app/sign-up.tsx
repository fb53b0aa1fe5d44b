import type { ReactNode } from 'react';
import Page from '@/components/ui/Page';

export default function SignUpPage(): ReactNode {
  return (
    <Page title="SignUp" place="first">
      {null}
    </Page>
  );
}
