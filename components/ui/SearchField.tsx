import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { CONTROL_HEIGHT, GUTTER, RADIUS, SPACE } from '@/constants/metrics';
import { TYPE_SCALE } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';
import Icon from './Icon';
import IconButton from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export default function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.field, { backgroundColor: palette.surface }]}>
      <Icon name="magnify" tone="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        keyboardAppearance={palette.scheme}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: palette.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          tone="muted"
          size={20}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    marginBottom: SPACE.md,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.card,
  },
  input: {
    ...TYPE_SCALE.control,
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.sm,
  },
});
