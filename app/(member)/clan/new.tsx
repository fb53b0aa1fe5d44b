import type { ReactNode } from 'react';
import ClanForm from '@/components/clans/ClanForm';
import Page from '@/components/ui/Page';

export default function NewClanPage(): ReactNode {
  return (
    <Page title="New clan" layout="form">
      <ClanForm />
    </Page>
  );
}
