import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import TitlePicker from '@/components/titles/TitlePicker';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import Label from '@/components/ui/Label';
import MenuRow from '@/components/ui/MenuRow';
import { SPACE } from '@/constants/metrics';
import type { ArticleForm } from '@/hooks/use-article-form';
import { MAX_LINKED_TITLES } from '@/types/news';
import type { TitleSummary } from '@/types/titles';

type LinkedTitlesFieldProps = Pick<ArticleForm, 'control'>;

export default function LinkedTitlesField({ control }: LinkedTitlesFieldProps): ReactNode {
  const { value: titles, onChange } = useController({ control, name: 'titles' }).field;
  const [isPicking, setPicking] = useState(false);
  const without = ({ id }: TitleSummary): TitleSummary[] => titles.filter((other) => other.id !== id);
  function link(title: TitleSummary): void {
    onChange([...without(title), title]);
    setPicking(false);
  }
  return (
    <View style={styles.field}>
      <Label bold>Linked titles (up to {MAX_LINKED_TITLES})</Label>
      {titles.map((title) => (
        <MenuRow
          key={title.id}
          title={title.name}
          trailing={
            <IconButton
              icon="close"
              label={`Unlink ${title.name}`}
              onPress={() => onChange(without(title))}
            />
          }
        />
      ))}
      <Button
        kind="tonal"
        icon="link-variant"
        label="Link a title"
        disabled={titles.length >= MAX_LINKED_TITLES}
        onPress={() => setPicking(true)}
      />
      {isPicking && <TitlePicker onPick={link} onClose={() => setPicking(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
});
