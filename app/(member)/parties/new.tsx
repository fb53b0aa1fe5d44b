import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import FriendPicker from '@/components/friends/FriendPicker';
import FormPart from '@/components/parties/FormPart';
import StartPicker from '@/components/parties/StartPicker';
import EpisodePicker from '@/components/titles/EpisodePicker';
import Button from '@/components/ui/Button';
import DiscardGuard from '@/components/ui/DiscardGuard';
import Label from '@/components/ui/Label';
import Page from '@/components/ui/Page';
import { usePartyForm } from '@/hooks/use-parties';
import type { PartyPlan } from '@/types/parties';

export default function NewPartyPage(): ReactNode {
  const given = useLocalSearchParams<{ episodeId?: string; episodeName?: string }>();
  const { form, submit, isSubmitting, hasChanges } = usePartyForm(given.episodeId);
  const { errors } = form.formState;
  const [picking, setPicking] = useState<'guestId' | 'episodeId'>();
  const [names, setNames] = useState<Partial<PartyPlan>>({ episodeId: given.episodeName });
  const stopPicking = (): void => setPicking(undefined);

  function choose(field: keyof PartyPlan, value: string, name?: string): void {
    form.setValue(field, value, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
    setNames({ ...names, [field]: name });
    stopPicking();
  }

  return (
    <Page title="New watch party" layout="form">
      <FormPart label="Friend" error={errors.guestId?.message}>
        <Button
          kind="tonal"
          icon="account-outline"
          label={names.guestId ?? 'Choose a friend'}
          onPress={() => setPicking('guestId')}
        />
      </FormPart>
      <FormPart label="Episode" error={errors.episodeId?.message}>
        <Button
          kind="tonal"
          icon="television-play"
          label={names.episodeId ?? 'Choose an episode'}
          onPress={() => setPicking('episodeId')}
        />
      </FormPart>
      <FormPart label="Starts" error={errors.startsAt?.message}>
        <StartPicker value={form.watch('startsAt')} onChange={(start) => choose('startsAt', start)} />
      </FormPart>
      <Label tone="muted">
        You host, so you play, pause and seek for both. You can both join from 10 minutes before the start.
      </Label>
      <Button label="Invite" busy={isSubmitting} onPress={submit} />
      <DiscardGuard what="party" hasChanges={hasChanges} />
      {picking === 'guestId' && (
        <FriendPicker
          title="Watch with"
          onPick={({ id, username }) => choose('guestId', id, username)}
          onClose={stopPicking}
        />
      )}
      {picking === 'episodeId' && (
        <EpisodePicker
          onPick={(card) => choose('episodeId', card.episodeId, `${card.titleName} E${card.number}`)}
          onClose={stopPicking}
        />
      )}
    </Page>
  );
}
