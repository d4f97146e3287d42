import type { BlockKind, FlowBlock } from '@textbook/book-text';
import { defineLocal, useAccount, useLocal } from '@/data';
import { typefaces } from '@/platform/text/MeasuredText';
import type { TextFont } from '@/platform/text/types';
import type { Paper } from '../appearance/paper';

const TEXT_SIZES = [14, 15, 16, 17, 18, 20, 22, 24, 28, 32];
export const spacings = ['tight', 'normal', 'wide'] as const;
export const typefaceChoices = ['serif', 'sans'] as const;

export interface Typography {
  size: number;
  spacing: (typeof spacings)[number];
  typeface: (typeof typefaceChoices)[number];
}

const DEFAULT: Typography = { size: 17, spacing: 'normal', typeface: 'serif' };
const LEADING = { tight: 1.35, normal: 1.55, wide: 1.9 };

const chosenTypography = defineLocal<Typography>('readerTypography');
const ALL_BOOKS = 'all';

export function useTypography(): [Typography, (change: Partial<Typography>) => void] {
  const { local } = useAccount();
  const typography = useLocal(chosenTypography, ALL_BOOKS) ?? DEFAULT;
  return [
    typography,
    // On a full disk the choice holds until the app closes.
    (change) =>
      void local
        .set(chosenTypography, ALL_BOOKS, { ...typography, ...change })
        .catch(() => undefined),
  ];
}

/** The size so many steps up or down, or the same at either end. */
export const stepSize = (size: number, steps: number): number =>
  TEXT_SIZES[TEXT_SIZES.indexOf(size) + steps] ?? size;

const SMALLER: Partial<Record<BlockKind, number>> = {
  caption: 0.9,
  footnote: 0.85,
  code: 0.8,
  margin: 0.8,
};
/** A title page's type would not fit a word on a phone's line. */
const HEADING_SCALE = { min: 1.1, max: 1.5 };
const HEADING_LEADING = 1.3;

export function fontOf({ kind, scale }: FlowBlock, typography: Typography, paper: Paper): TextFont {
  const heading = kind === 'heading';
  const growth = heading
    ? Math.min(Math.max(scale, HEADING_SCALE.min), HEADING_SCALE.max)
    : (SMALLER[kind] ?? 1);
  const fontSize = Math.round(typography.size * growth);
  return {
    fontFamily: typefaces[kind === 'code' ? 'mono' : typography.typeface],
    fontSize,
    lineHeight: Math.round(fontSize * (heading ? HEADING_LEADING : LEADING[typography.spacing])),
    color: kind === 'caption' || kind === 'margin' ? paper.muted : paper.ink,
  };
}

/** The space above a block, in points. */
export function gapBefore(
  { kind }: FlowBlock,
  before: FlowBlock | undefined,
  { size, spacing }: Typography,
): number {
  const line = size * LEADING[spacing];
  if (!before) return 0;
  if (kind === 'heading') return line * (before.kind === 'heading' ? 0.5 : 1);
  if (kind === 'footnote' && before.kind !== 'footnote') return line;
  const belongs = before.kind === 'heading' || (kind === before.kind && kind !== 'paragraph');
  return line * (belongs ? 0.35 : 0.6);
}
