import { useState, type ReactNode } from 'react';
import Button from '@/components/ui/Button';
import PickerPage from '@/components/ui/PickerPage';
import type { EpisodeCard, TitleSummary } from '@/types/titles';
import EpisodeChoices from './EpisodeChoices';
import TitleChoices from './TitleChoices';

interface EpisodePickerProps {
  /** A pick does not call `onClose`: stop rendering the picker here. */
  onPick(card: EpisodeCard): void;
  onClose(): void;
}

/** Search for a title, then choose one of its episodes. */
export default function EpisodePicker({ onPick, onClose }: EpisodePickerProps): ReactNode {
  const [title, setTitle] = useState<TitleSummary>();
  return (
    <PickerPage
      title={title?.name ?? 'Choose a title'}
      actions={
        title && (
          <Button
            kind="plain"
            label="Change"
            spokenLabel="Change title"
            onPress={() => setTitle(undefined)}
          />
        )
      }
      onClose={onClose}
    >
      {title ? <EpisodeChoices title={title} onPick={onPick} /> : <TitleChoices onPick={setTitle} />}
    </PickerPage>
  );
}
