import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import AvatarRow from '@/components/account/AvatarRow';
import DeleteAccountRow from '@/components/account/DeleteAccountRow';
import PasswordRow from '@/components/account/PasswordRow';
import SignOutRow from '@/components/account/SignOutRow';
import StaffRows from '@/components/account/StaffRows';
import ThemeChooser from '@/components/account/ThemeChooser';
import DownloadSettingsRows from '@/components/downloads/DownloadSettingsRows';
import TestAlertRow from '@/components/schedule/TestAlertRow';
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
  // A device can still be signed out while its server is gone.
  return (
    <Page title="Settings" layout="scroll" offlineFooter={<SignOutRow />}>
      <AvatarRow />
      <StaffRows />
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
      <TestAlertRow />
      <SwitchRow
        icon="message-outline"
        title="Chat alerts"
        detail="For new messages in chats that are not muted"
        value={account.chatAlerts}
        onChange={(chatAlerts) => save({ chatAlerts })}
      />
      <DownloadSettingsRows />
      <SectionHeading title="Account" />
      <MenuRow icon="account-cancel-outline" title="Blocked users" onPress={() => router.push('/blocked')} />
      <PasswordRow />
      <SignOutRow />
      <DeleteAccountRow />
    </Page>
  );
}

const styles = StyleSheet.create({
  theme: { marginHorizontal: GUTTER },
});
