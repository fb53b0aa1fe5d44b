import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import IconButton from '@/components/ui/IconButton';
import { TOUCH_SIZE } from '@/constants/metrics';
import { useLibraryPlace } from '@/hooks/use-library';
import { usePalette } from '@/hooks/use-palette';
import type { TitleSummary } from '@/types/titles';

interface PlanToggleProps {
  title: TitleSummary;
}

/** Absent for a title in Watching or Completed, so that a stray tap cannot move it. */
export default function PlanToggle({ title }: PlanToggleProps): ReactNode {
  const { status, move } = useLibraryPlace(title.id, title);
  const backgroundColor = usePalette().surface;
  if (status !== null && status !== 'planned') return null;
  return (
    <IconButton
      icon={status ? 'bookmark' : 'bookmark-outline'}
      tone={status ? 'accentText' : 'text'}
      label={`Plan to watch ${title.name}`}
      checked={status === 'planned'}
      onPress={() => move(status ? null : 'planned')}
      style={[styles.toggle, { backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({ toggle: { borderRadius: TOUCH_SIZE / 2 } });
