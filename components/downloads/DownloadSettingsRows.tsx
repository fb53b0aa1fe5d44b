import { useState, type ReactNode } from 'react';
import MenuRow from '@/components/ui/MenuRow';
import OptionSheet from '@/components/ui/OptionSheet';
import SectionHeading from '@/components/ui/SectionHeading';
import SwitchRow from '@/components/ui/SwitchRow';
import { useDownloadActions } from '@/hooks/use-download-actions';
import { BACKGROUND_MAY_USE_CELLULAR, useDownloads } from '@/hooks/use-downloads';
import { fixedQualitySchema } from '@/types/common';

export default function DownloadSettingsRows(): ReactNode {
  const settings = useDownloads((state) => state.settings);
  const { changeSettings } = useDownloadActions();
  const [isChoosing, setIsChoosing] = useState(false);
  const options = fixedQualitySchema.options.map((quality) => ({
    label: `${quality}p`,
    checked: quality === settings.quality,
    onPress: () => changeSettings({ quality }),
  }));
  return (
    <>
      <SectionHeading title="Downloads" />
      <MenuRow
        icon="quality-high"
        title="Download quality"
        detail={`${settings.quality}p`}
        onPress={() => setIsChoosing(true)}
      />
      <SwitchRow
        icon="wifi"
        title="Wi-Fi only"
        detail={
          BACKGROUND_MAY_USE_CELLULAR
            ? 'Downloads wait on mobile data, and while you use other apps'
            : 'Downloads wait on mobile data'
        }
        value={settings.wifiOnly}
        onChange={(wifiOnly) => changeSettings({ wifiOnly })}
      />
      <SwitchRow
        icon="playlist-play"
        title="Keep the next episode ready"
        detail="Replaces a download watched to its end, and fetches new releases"
        value={settings.keepNextReady}
        onChange={(keepNextReady) => changeSettings({ keepNextReady })}
      />
      {isChoosing && (
        <OptionSheet title="Download quality" options={options} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}
