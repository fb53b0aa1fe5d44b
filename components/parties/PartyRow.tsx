import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import ConfirmDialog from '@/components/ui/ConfirmDialog';
import IconButton from '@/components/ui/IconButton';
import ImageRow from '@/components/ui/ImageRow';
import Label from '@/components/ui/Label';
import { SPACE } from '@/constants/metrics';
import type { LocalClock } from '@/hooks/use-local-clock';
import { useCancelParty, useJoinParty } from '@/hooks/use-parties';
import { useRoom } from '@/hooks/use-room';
import { JOIN_AHEAD_MS, PARTY_XP } from '@/rules/parties';
import { toInstant } from '@/rules/time';
import type { Party, PartyState } from '@/types/parties';

const STATE_NAMES: Record<PartyState, string> = {
  scheduled: 'Ready to join',
  live: 'Under way',
  ended: 'Ended',
  cancelled: 'Cancelled',
};

interface PartyRowProps {
  party: Party;
  clock: LocalClock;
}

export default function PartyRow({ party, clock }: PartyRowProps): ReactNode {
  const { episode, friend, isOpen, isFinished } = party;
  const join = useJoinParty();
  const cancel = useCancelParty();
  const [cancellingId, setCancellingId] = useState<string>();
  const isTight = useRoom() === 'tight';
  const opensAt = Date.parse(party.startsAt) - JOIN_AHEAD_MS;
  const canJoin = isOpen && clock.now >= opensAt;
  const name = `${episode.titleName} E${episode.number}`;
  const company = party.hostId === friend.id ? `Hosted by ${friend.username}` : `With ${friend.username}`;
  const detail = clock.dayAndTimeOf(party.startsAt);
  const standing = isFinished
    ? `Finished · +${PARTY_XP} XP`
    : isOpen && !canJoin
      ? `Join from ${clock.timeOf(toInstant(opensAt))}`
      : STATE_NAMES[party.state];

  return (
    <>
      <ImageRow
        imageUrl={episode.coverUrl}
        imageName={episode.titleName}
        title={name}
        detail={detail}
        spokenLabel={`${name}, ${detail}, ${company}, ${standing}`}
        onPress={() => router.push(`/title/${episode.titleId}`)}
        trailing={
          <View style={[styles.actions, isTight && styles.stacked]}>
            {canJoin && (
              <Button
                label="Join"
                spokenLabel={`Join ${name}`}
                disabled={join.isPending}
                style={styles.join}
                onPress={() => join.mutate(party.id)}
              />
            )}
            {isOpen && !isFinished && (
              <IconButton
                icon="close"
                tone="muted"
                label={`Cancel ${name}`}
                onPress={() => setCancellingId(party.id)}
              />
            )}
          </View>
        }
      >
        <Label size="caption" tone="muted" numberOfLines={2}>
          {company}
        </Label>
        <Label size="caption" bold tone={canJoin ? 'accentText' : 'muted'}>
          {standing}
        </Label>
      </ImageRow>
      {cancellingId === party.id && (
        <ConfirmDialog
          title="Cancel this party?"
          detail={`It is cancelled for ${friend.username} too.`}
          cancelLabel="Keep"
          confirmLabel="Cancel party"
          destructive
          busy={cancel.isPending}
          onConfirm={() => cancel.mutate(party.id, { onSuccess: () => setCancellingId(undefined) })}
          onCancel={() => setCancellingId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
  stacked: { flexDirection: 'column', padding: SPACE.xs, paddingLeft: 0 },
  join: { paddingHorizontal: SPACE.md },
});
