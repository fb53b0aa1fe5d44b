import type { ReactNode } from 'react';
import { FONTS } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';
import type { LetteringProps } from './Lettering';

/** Drawn by a style rule, so that find-in-page, copying and voice control do not take it for words. */
export default function Lettering({ text, size }: LetteringProps): ReactNode {
  const color = usePalette().onFilled;
  return (
    <>
      <style href="lettering" precedence="app">
        {'[data-lettering]::after { content: attr(data-lettering) }'}
      </style>
      <span aria-hidden data-lettering={text} style={{ ...LETTERS, color, fontSize: size }} />
    </>
  );
}

const LETTERS = { position: 'relative', fontFamily: FONTS.bold, lineHeight: 1.25 } as const;
