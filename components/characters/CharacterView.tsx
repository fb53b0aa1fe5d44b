import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Synopsis from '@/components/title-detail/Synopsis';
import TitleRows from '@/components/titles/TitleRows';
import Label from '@/components/ui/Label';
import Picture from '@/components/ui/Picture';
import { GUTTER, RADIUS, SPACE } from '@/constants/metrics';
import type { Character } from '@/types/characters';

interface CharacterViewProps {
  character: Character;
}

export default function CharacterView({ character }: CharacterViewProps): ReactNode {
  const { name, altNames, imageUrl, description, titles } = character;
  return (
    <>
      <View style={styles.body}>
        <Picture url={imageUrl} name={name} initialsSize={64} style={styles.portrait} />
        <Label size="detail" centered>
          {name}
        </Label>
        {altNames.length > 0 && (
          <Label tone="muted" centered>
            {altNames.join(' · ')}
          </Label>
        )}
        {description !== '' && <Synopsis text={description} />}
      </View>
      <TitleRows heading="Appears in" titles={titles} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { padding: GUTTER, gap: SPACE.md },
  portrait: { width: 195, height: 260, alignSelf: 'center', borderRadius: RADIUS.card },
});
