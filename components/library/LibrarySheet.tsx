import type { ReactNode } from 'react';
import OptionSheet, { type SheetOption } from '@/components/ui/OptionSheet';
import { LIBRARY_LISTS } from '@/constants/library';
import { useLibraryPlace } from '@/hooks/use-library';
import type { TitleSummary } from '@/types/titles';

interface LibrarySheetProps {
  heading: string;
  title: TitleSummary;
  onClose(): void;
}

/** A title's list, bell and removal. All of it works offline. */
export default function LibrarySheet({ heading, title, onClose }: LibrarySheetProps): ReactNode {
  const { status, notify, move, change } = useLibraryPlace(title.id, title);
  const options: SheetOption[] = LIBRARY_LISTS.map(({ value, label, icon }) => ({
    label,
    icon,
    checked: value === status,
    onPress: () => move(value),
  }));
  if (status) {
    options.push(
      {
        icon: notify ? 'bell-off-outline' : 'bell-outline',
        label: notify ? 'Turn alerts off' : 'Turn alerts on',
        onPress: () => change({ notify: !notify }),
      },
      {
        icon: 'bookmark-remove-outline',
        label: 'Remove from library',
        destructive: true,
        onPress: () => move(null),
      },
    );
  }
  return <OptionSheet title={heading} options={options} onClose={onClose} />;
}
