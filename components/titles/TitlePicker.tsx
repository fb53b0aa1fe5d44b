import type { ReactNode } from 'react';
import PickerPage from '@/components/ui/PickerPage';
import type { TitleSummary } from '@/types/titles';
import TitleChoices from './TitleChoices';

interface TitlePickerProps {
  /** A pick does not call `onClose`: stop rendering the picker here. */
  onPick(title: TitleSummary): void;
  onClose(): void;
}

export default function TitlePicker({ onPick, onClose }: TitlePickerProps): ReactNode {
  return (
    <PickerPage title="Choose a title" onClose={onClose}>
      <TitleChoices onPick={onPick} />
    </PickerPage>
  );
}
