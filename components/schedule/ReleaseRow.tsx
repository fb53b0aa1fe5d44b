import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '@/components/ui/IconButton';
import ImageRow, { useRowImageWidth } from '@/components/ui/ImageRow';
import Label from '@/components/ui/Label';
import { TOUCH_SIZE } from '@/constants/metrics';
import type { LocalClock } from '@/hooks/use-local-clock';
import { usePalette } from '@/hooks/use-palette';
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
  /** For a list of more than one day. */
  showsDay?: boolean;
  /** Given, the row has staff's Edit button. */
  onEdit?(): void;
}

export default function ReleaseRow({ item, clock, showsDay, onEdit }: ReleaseRowProps): ReactNode {
  const { titleId, titleName, episodeId, milestone, behind, note } = item;
  const bell = useBell(item);
  const status = statusOf(item, clock);
  const backgroundColor = usePalette().filled;
  const left = (useRowImageWidth() - TOUCH_SIZE) / 2;
  const when = showsDay ? clock.dayAndTimeOf(item.airsAt) : clock.timeOf(item.airsAt);
  const detail = [when, nameRelease(item), milestone && MILESTONES[milestone]].filter(Boolean).join(' · ');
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
          {episodeId && (
            <IconButton
              icon="play"
              tone="onFilled"
              label={`Play ${titleName}`}
              onPress={() => openPlayer(episodeId)}
              style={[styles.play, { backgroundColor, left }]}
            />
          )}
          <View>
            <IconButton
              icon={bell.isOn ? ringing : 'bell-outline'}
              tone={bell.isOn ? 'accent' : 'muted'}
              label={`Alerts for ${titleName}`}
              checked={bell.isOn}
              onPress={bell.toggle}
            />
            {episodeId && <ReleaseDownload titleId={titleId} episodeId={episodeId} />}
            {onEdit && (
              <IconButton
                icon="pencil-outline"
                tone="muted"
                label={`Edit release of ${titleName}`}
                onPress={onEdit}
              />
            )}
          </View>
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

const styles = StyleSheet.create({
  // On the cover: three buttons side by side would leave a narrow phone no room for the name.
  play: { position: 'absolute', borderRadius: TOUCH_SIZE / 2 },
});
