import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import TitleActions from '@/components/progress/TitleActions';
import NextEpisodeNote from '@/components/schedule/NextEpisodeNote';
import Button from '@/components/ui/Button';
import Label from '@/components/ui/Label';
import SectionHeading from '@/components/ui/SectionHeading';
import { GUTTER, SPACE } from '@/constants/metrics';
import { showError } from '@/hooks/notices';
import type { TitleDetail } from '@/types/catalogue';
import FactsStrip from './FactsStrip';
import Synopsis from './Synopsis';
import TitleHero from './TitleHero';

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
        {trailerUrl ? (
          <Button
            kind="tonal"
            icon="open-in-new"
            label="Watch the trailer"
            onPress={() => void Linking.openURL(trailerUrl).catch(showError)}
          />
        ) : null}
      </View>
      <SectionHeading title="Episodes" />
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: GUTTER, gap: SPACE.md },
  names: { gap: SPACE.xs },
});
