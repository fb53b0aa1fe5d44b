import { compile, type CompiledASS, type Dialogue } from 'ass-compiler';
import type { Cue, CueSpan } from '@/rules/cues';

const LOWEST_TOP_ALIGNMENT = 7;
const OLD_TOP_ALIGNMENTS = [5, 6, 7];
const TOP_SHARE_OF_HEIGHT = 0.4;
const BOLD_WEIGHT = 600;

function spansOf(script: CompiledASS, dialogue: Dialogue): CueSpan[] {
  return dialogue.slices.flatMap((slice) => {
    const base = script.styles[slice.style]?.tag;
    return slice.fragments
      .filter((fragment) => !fragment.drawing && !fragment.tag.p)
      .map(({ tag, text }) => {
        const weight: number = tag.b ?? base?.b ?? 0;
        return {
          text: text.replace(/\\[Nn]/g, '\n').replace(/\\h/g, '\u00a0'),
          italic: Boolean(tag.i ?? base?.i),
          bold: weight === 1 || weight >= BOLD_WEIGHT,
        };
      });
  });
}

function isAtTop(script: CompiledASS, dialogue: Dialogue, hasOldStyles: boolean): boolean {
  const y = dialogue.pos?.y ?? dialogue.move?.y1;
  if (y !== undefined && script.height) return y < script.height * TOP_SHARE_OF_HEIGHT;
  // SSA numbers a style's alignment differently from ASS.
  const isFromStyle = dialogue.alignment === script.styles[dialogue.style]?.style.Alignment;
  if (hasOldStyles && isFromStyle) return OLD_TOP_ALIGNMENTS.includes(dialogue.alignment);
  return dialogue.alignment >= LOWEST_TOP_ALIGNMENT;
}

/** ASS and SSA. Drawings, comments and effects are left out. */
export function readAss(text: string): Cue[] {
  const script = compile(text, {});
  const hasOldStyles = /^\[V4 Styles\]/im.test(text);
  return script.dialogues.map((dialogue) => ({
    startSec: dialogue.start,
    endSec: dialogue.end,
    top: isAtTop(script, dialogue, hasOldStyles),
    spans: spansOf(script, dialogue),
  }));
}
