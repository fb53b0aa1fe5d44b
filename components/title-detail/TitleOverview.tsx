import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import BatchDownloadButtons from '@/components/downloads/BatchDownloadButtons';
import TitleActions from '@/components/progress/TitleActions';
import NextEpisodeNote from '@/components/schedule/NextEpisodeNote';
import Label from '@/components/ui/Label';
import Picture from '@/components/ui/Picture';
import SectionHeading from '@/components/ui/SectionHeading';
import { GUTTER, RADIUS, SPACE } from '@/constants/metrics';
import { useRoom } from '@/hooks/use-room';
import type { TitleDetail } from '@/types/catalogue';
import FactsStrip from './FactsStrip';
import Synopsis from './Synopsis';
import TitleHero from './TitleHero';
import TrailerButton from './TrailerButton';

interface TitleOverviewProps {
  title: TitleDetail;
}

/** Everything above the episode list. */
export default function TitleOverview({ title }: TitleOverviewProps): ReactNode {
  const { name, altNames, genres, synopsis, trailerUrl } = title;
  const isWide = useRoom() === 'wide';
  return (
    <>
      {!isWide && <TitleHero title={title} />}
      <View style={styles.columns}>
        {/* Stretched across a tablet, a cover would show only a sliver of itself. */}
        {isWide && <Picture url={title.coverUrl} name={name} initialsSize={88} style={styles.poster} />}
        <View style={styles.body}>
          <View style={styles.names}>
            <Label size="detail">{name}</Label>
            {altNames.length > 0 && <Label tone="muted">{altNames[0]}</Label>}
            {genres.length > 0 && (
              <Label bold tone="accentText">
                {genres.join(' · ')}
              </Label>
            )}
          </View>
          <FactsStrip title={title} />
          <TitleActions title={title} />
          <NextEpisodeNote titleId={title.id} />
          {synopsis ? <Synopsis text={synopsis} /> : null}
          {trailerUrl ? <TrailerButton titleId={title.id} url={trailerUrl} /> : null}
        </View>
      </View>
      <SectionHeading title="Episodes" />
      <BatchDownloadButtons title={title} />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.xl, paddingHorizontal: GUTTER },
  poster: { width: 250, height: 350, borderRadius: RADIUS.card },
  body: { flex: 1, gap: SPACE.md },
  names: { gap: SPACE.xs },
});
