import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import type { IconName } from './Icon';
import MenuRow from './MenuRow';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export default function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  // react-native-web colours the thumb of an "on" switch by a prop of its own.
  const thumb = { thumbColor: palette.onFilled, activeThumbColor: palette.onFilled };
  const track = { false: palette.muted, true: palette.accent };
  return (
    <MenuRow
      {...row}
      onPressWords={() => onChange(!value)}
      trailing={
        <Switch aria-label={row.title} value={value} onValueChange={onChange} trackColor={track} {...thumb} />
      }
    />
  );
}
