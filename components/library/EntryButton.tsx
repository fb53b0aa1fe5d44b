import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import IconButton from '@/components/ui/IconButton';
import { TOUCH_SIZE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import type { TitleSummary } from '@/types/titles';
import LibrarySheet from './LibrarySheet';

interface EntryButtonProps {
  title: TitleSummary;
}

/** For Library's posters, since Title Detail does not open offline. */
export default function EntryButton({ title }: EntryButtonProps): ReactNode {
  // The title is kept, because a list hands its cards to other titles as it changes.
  const [opened, setOpened] = useState<TitleSummary>();
  const backgroundColor = usePalette().surface;
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={`Options for ${title.name}`}
        onPress={() => setOpened(title)}
        style={[styles.button, { backgroundColor }]}
      />
      {opened && <LibrarySheet heading={opened.name} title={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { borderRadius: TOUCH_SIZE / 2 } });
