import { useState, type ReactNode } from 'react';
import IconButton from '@/components/ui/IconButton';
import OptionSheet from '@/components/ui/OptionSheet';
import { useCalendarLink } from '@/hooks/use-schedule';

export default function CalendarButton(): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const { copy, revoke } = useCalendarLink();
  return (
    <>
      <IconButton icon="calendar-export" label="Add to your calendar" onPress={() => setOpen(true)} />
      {isOpen && (
        <OptionSheet
          title="Add to your calendar"
          onClose={() => setOpen(false)}
          options={[
            {
              icon: 'content-copy',
              label: 'Copy subscription link',
              detail: 'Anyone with the link can see your schedule.',
              onPress: copy,
            },
            {
              icon: 'link-off',
              label: 'Revoke the link',
              detail: 'Calendars that use it stop updating.',
              destructive: true,
              onPress: revoke,
            },
          ]}
        />
      )}
    </>
  );
}
