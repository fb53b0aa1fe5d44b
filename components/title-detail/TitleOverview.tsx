import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import BatchDownloadButtons from '@/components/downloads/BatchDownloadButtons';
import TitleActions from '@/components/progress/TitleActions';
import NextEpisodeNote from '@/components/schedule/NextEpisodeNote';
import Label from '@/components/ui/Label';
import SectionHeading from '@/components/ui/SectionHeading';
import { GUTTER, SPACE } from '@/constants/metrics';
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
  return (
    <>
      <TitleHero title={title} />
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
        <NextEpisodeNote titleId={title.id} />
        <TitleActions title={title} />
        {synopsis ? <Synopsis text={synopsis} /> : null}
        {trailerUrl ? <TrailerButton titleId={title.id} url={trailerUrl} /> : null}
      </View>
      <SectionHeading title="Episodes" />
      <BatchDownloadButtons title={title} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: GUTTER, gap: SPACE.md },
  names: { gap: SPACE.xs },
});
