import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Label from '@/components/ui/Label';
import Touchable from '@/components/ui/Touchable';
import { TOUCH_SIZE } from '@/constants/metrics';

const FOLDED_LINES = 4;
const FOLD_FROM_CHARACTERS = 240;

interface SynopsisProps {
  text: string;
}

/** A long one starts folded, so that the episodes stay within reach. */
export default function Synopsis({ text }: SynopsisProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  if (text.length < FOLD_FROM_CHARACTERS) return <Label>{text}</Label>;
  const action = isOpen ? 'Show less' : 'Read more';
  return (
    <View>
      <Label numberOfLines={isOpen ? undefined : FOLDED_LINES}>
        {isOpen ? text : text.replace(/\s+/g, ' ')}
      </Label>
      <Touchable label={action} aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.toggle}>
        <Label bold tone="accentText">
          {action}
        </Label>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: TOUCH_SIZE, justifyContent: 'center', alignSelf: 'flex-start' },
});
