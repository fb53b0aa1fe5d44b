import { router } from 'expo-router';
import type { ReactNode } from 'react';
import IconButton from '@/components/ui/IconButton';
import ImageRow from '@/components/ui/ImageRow';
import Label from '@/components/ui/Label';
import type { LocalClock } from '@/hooks/use-local-clock';
import { useBell } from '@/hooks/use-schedule';
import { nameRelease } from '@/rules/release-wording';
import { openPlayer } from '@/store/player-store';
import type { ScheduleItem } from '@/types/schedule';
import { statusOf } from './release-status';
import ReleaseDownload from './ReleaseDownload';

const MILESTONES = { premiere: 'Premiere', finale: 'Finale', season: 'Whole season' };

interface ReleaseRowProps {
  item: ScheduleItem;
  clock: LocalClock;
  /** Given, the row has staff's Edit button. */
  onEdit?(): void;
}

export default function ReleaseRow({ item, clock, onEdit }: ReleaseRowProps): ReactNode {
  const { titleId, titleName, episodeId, milestone, behind, note } = item;
  const bell = useBell(item);
  const status = statusOf(item, clock);
  const detail = [clock.timeOf(item.airsAt), nameRelease(item), milestone && MILESTONES[milestone]]
    .filter(Boolean)
    .join(' · ');
  const standing = behind > 0 ? `${status.text} · ${behind} behind` : status.text;
  const ringing = bell.isBlocked ? 'bell-alert' : 'bell';
  return (
    <ImageRow
      imageUrl={item.coverUrl}
      title={titleName}
      detail={detail}
      spokenLabel={[titleName, detail, standing, note].filter(Boolean).join(', ')}
      onPress={() => router.push(`/title/${titleId}`)}
      trailing={
        <>
          {onEdit && (
            <IconButton icon="pencil-outline" label={`Edit release of ${titleName}`} onPress={onEdit} />
          )}
          {episodeId && (
            <IconButton
              icon="play"
              tone="accent"
              label={`Play ${titleName}`}
              onPress={() => openPlayer(episodeId)}
            />
          )}
          {episodeId && <ReleaseDownload titleId={titleId} episodeId={episodeId} />}
          <IconButton
            icon={bell.isOn ? ringing : 'bell-outline'}
            tone={bell.isOn ? 'accent' : 'muted'}
            label={`Alerts for ${titleName}`}
            checked={bell.isOn}
            onPress={bell.toggle}
          />
        </>
      }
    >
      <Label size="caption" bold tone={status.tone}>
        {standing}
      </Label>
      {note ? (
        <Label size="caption" tone="muted">
          {note}
        </Label>
      ) : null}
    </ImageRow>
  );
}
