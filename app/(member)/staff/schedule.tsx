import { useState, type ReactNode } from 'react';
import StaffOnly from '@/components/account/StaffOnly';
import TitleSchedule from '@/components/schedule/TitleSchedule';
import TitlePicker from '@/components/titles/TitlePicker';
import MenuRow from '@/components/ui/MenuRow';
import Page from '@/components/ui/Page';
import StateMessage from '@/components/ui/StateMessage';
import type { TitleSummary } from '@/types/titles';

export default function StaffSchedulePage(): ReactNode {
  const [title, setTitle] = useState<TitleSummary>();
  const [isPicking, setPicking] = useState(false);
  const pick = (): void => setPicking(true);
  return (
    <Page title="Slots and releases" layout="scroll">
      <StaffOnly>
        {title ? (
          <>
            <MenuRow icon="magnify" title={title.name} detail="Choose another title" onPress={pick} />
            <TitleSchedule key={title.id} titleId={title.id} />
          </>
        ) : (
          <StateMessage
            icon="calendar-edit"
            title="Which title?"
            detail="Set its weekly slot, or move, delay or cancel one of its releases."
            action={{ label: 'Choose a title', onPress: pick }}
          />
        )}
      </StaffOnly>
      {isPicking && (
        <TitlePicker
          onPick={(picked) => {
            setTitle(picked);
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Page>
  );
}
