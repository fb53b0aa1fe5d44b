import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import SegmentedControl, { type Segment } from '@/components/ui/SegmentedControl';
import { useAccount } from '@/hooks/use-account';
import { useSavePreferences } from '@/hooks/use-preferences';
import type { ThemeChoice } from '@/types/accounts';

const THEMES: Segment<ThemeChoice>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

interface ThemeChooserProps {
  style?: StyleProp<ViewStyle>;
}

export default function ThemeChooser({ style }: ThemeChooserProps): ReactNode {
  const chosen = useAccount((account) => account.theme);
  const save = useSavePreferences();
  return (
    <SegmentedControl
      label="Theme"
      segments={THEMES}
      value={chosen}
      onChange={(theme) => save({ theme })}
      style={style}
    />
  );
}
