import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import ReleaseEditor from '@/components/schedule/ReleaseEditor';
import Label from '@/components/ui/Label';
import Page from '@/components/ui/Page';
import { goBack } from '@/components/ui/PageHeader';
import { useAccount } from '@/hooks/use-account';
import { editedReleaseSchema } from '@/hooks/use-release-form';
import { nameRelease } from '@/rules/release-wording';

export default function EditReleasePage(): ReactNode {
  const isStaff = useAccount((account) => account.role === 'staff');
  const release = editedReleaseSchema.safeParse(useLocalSearchParams()).data;
  if (!isStaff || !release) return <Redirect href="/schedule" />;
  return (
    <Page title="Edit release" layout="form">
      <Label size="control" bold>
        {release.titleName}: {nameRelease(release)}
      </Label>
      <ReleaseEditor release={release} onSaved={goBack} />
    </Page>
  );
}
