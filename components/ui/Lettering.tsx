import type { ReactNode } from 'react';
import Label from './Label';

export interface LetteringProps {
  text: string;
  size: number;
}

/** White letters that are part of a picture or an icon: they keep their size and are never read out. */
export default function Lettering({ text, size }: LetteringProps): ReactNode {
  return (
    <Label
      aria-hidden
      bold
      tone="onFilled"
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: size * 1.25 }}
    >
      {text}
    </Label>
  );
}
