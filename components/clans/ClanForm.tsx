import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import TitlePicker from '@/components/titles/TitlePicker';
import Button from '@/components/ui/Button';
import DiscardGuard from '@/components/ui/DiscardGuard';
import FormField from '@/components/ui/FormField';
import Label from '@/components/ui/Label';
import OptionSheet from '@/components/ui/OptionSheet';
import QueryView from '@/components/ui/QueryView';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useGenres } from '@/hooks/use-catalogue';
import { useClanForm } from '@/hooks/use-clans';

const TYPES = [
  { value: 'series', label: 'Series' },
  { value: 'genre', label: 'Genre' },
  { value: 'open', label: 'Open' },
] as const;

export default function ClanForm(): ReactNode {
  const { control, submit, isSubmitting, hasChanges } = useClanForm((clan) =>
    router.replace(`/clan/${clan.id}`),
  );
  const { field: type } = useController({ control, name: 'type' });
  const title = useController({ control, name: 'titleId' });
  const genre = useController({ control, name: 'genre' });
  const genres = useGenres();
  const [titleName, setTitleName] = useState<string>();
  const [isPicking, setIsPicking] = useState(false);
  const startPicking = (): void => setIsPicking(true);
  const stopPicking = (): void => setIsPicking(false);
  const topicError = { series: title, genre, open: undefined }[type.value]?.fieldState.error?.message;
  return (
    <>
      <FormField control={control} name="name" label="Name" hint="3 to 40 characters." />
      <SegmentedControl label="Type" segments={TYPES} value={type.value} onChange={type.onChange} />
      {type.value === 'series' && (
        <Button
          kind="tonal"
          icon="television-classic"
          label={titleName ?? 'Choose a title'}
          onPress={startPicking}
        />
      )}
      {type.value === 'genre' && (
        <QueryView query={genres}>
          {() => (
            <Button
              kind="tonal"
              icon="shape-outline"
              label={genre.field.value ?? 'Choose a genre'}
              onPress={startPicking}
            />
          )}
        </QueryView>
      )}
      {type.value === 'open' && <Label tone="muted">An open clan can be about any theme.</Label>}
      {topicError !== undefined && (
        <Label tone="danger" role="alert">
          {topicError}
        </Label>
      )}
      <Button label="Create clan" busy={isSubmitting} onPress={submit} />
      <DiscardGuard what="clan" hasChanges={hasChanges} />
      {isPicking && type.value === 'series' && (
        <TitlePicker
          onClose={stopPicking}
          onPick={({ id, name }) => {
            title.field.onChange(id);
            setTitleName(name);
            stopPicking();
          }}
        />
      )}
      {isPicking && type.value === 'genre' && (
        <OptionSheet
          title="Genre"
          onClose={stopPicking}
          options={(genres.data ?? []).map((label) => ({
            label,
            checked: label === genre.field.value,
            onPress: () => genre.field.onChange(label),
          }))}
        />
      )}
    </>
  );
}
