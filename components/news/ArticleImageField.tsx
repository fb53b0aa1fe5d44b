import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import Label from '@/components/ui/Label';
import { RADIUS, SPACE } from '@/constants/metrics';
import type { ArticleForm } from '@/hooks/use-article-form';
import { absoluteUrl } from '@/store/session-store';

type ArticleImageFieldProps = Pick<ArticleForm, 'control' | 'chooseImage'>;

export default function ArticleImageField({ control, chooseImage }: ArticleImageFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'image' });
  const uri = field.value?.startsWith('/') ? absoluteUrl(field.value) : field.value;
  return (
    <View style={styles.field}>
      <Label bold>Image (optional)</Label>
      {uri !== null && (
        <Image source={{ uri }} accessibilityLabel="The article’s image" style={styles.image} />
      )}
      {fieldState.error && (
        <Label tone="danger" role="alert">
          {fieldState.error.message}
        </Label>
      )}
      <Button
        kind="tonal"
        icon="image-outline"
        label={uri ? 'Change the image' : 'Add an image'}
        onPress={chooseImage}
      />
      {uri !== null && <Button kind="plain" label="Remove the image" onPress={() => field.onChange(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  image: { aspectRatio: 16 / 9, borderRadius: RADIUS.card },
});
