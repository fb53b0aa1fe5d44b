import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import StaffOnly from '@/components/account/StaffOnly';
import ReleaseEditor from '@/components/schedule/ReleaseEditor';
import Label from '@/components/ui/Label';
import Page from '@/components/ui/Page';
import { goBack } from '@/components/ui/PageHeader';
import { editedReleaseSchema } from '@/hooks/use-release-form';
import { nameRelease } from '@/rules/release-wording';

export default function EditReleasePage(): ReactNode {
  const release = editedReleaseSchema.safeParse(useLocalSearchParams()).data;
  if (!release) return <Redirect href="/schedule" />;
  return (
    <Page title="Edit release" layout="form">
      <StaffOnly>
        <Label size="control" bold>
          {release.titleName}: {nameRelease(release)}
        </Label>
        <ReleaseEditor release={release} onSaved={goBack} />
      </StaffOnly>
    </Page>
  );
}
