import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import PasswordRow from '@/components/account/PasswordRow';
import SignOutRow from '@/components/account/SignOutRow';
import ThemeChooser from '@/components/account/ThemeChooser';
import DownloadSettingsRows from '@/components/downloads/DownloadSettingsRows';
import Avatar from '@/components/ui/Avatar';
import MenuRow from '@/components/ui/MenuRow';
import Page from '@/components/ui/Page';
import SectionHeading from '@/components/ui/SectionHeading';
import SwitchRow from '@/components/ui/SwitchRow';
import { GUTTER } from '@/constants/metrics';
import { useAccount } from '@/hooks/use-account';
import { useSavePreferences } from '@/hooks/use-preferences';

export default function SettingsPage(): ReactNode {
  const account = useAccount((current) => current);
  const save = useSavePreferences();
  // Open offline, so that a device can be signed out while its server is gone.
  return (
    <Page title="Settings" layout="scroll" worksOffline>
      <SectionHeading title="Theme" />
      <ThemeChooser style={styles.theme} />
      <SectionHeading title="Notifications" />
      <SwitchRow
        icon="bell-outline"
        title="New-episode alerts"
        detail="For library titles with the bell on"
        value={account.episodeAlerts}
        onChange={(episodeAlerts) => save({ episodeAlerts })}
      />
      <DownloadSettingsRows />
      <SectionHeading title="Account" />
      <MenuRow leading={<Avatar member={account} />} title={account.username} detail={account.email} />
      <PasswordRow />
      <SignOutRow />
    </Page>
  );
}

const styles = StyleSheet.create({
  theme: { marginHorizontal: GUTTER },
});
