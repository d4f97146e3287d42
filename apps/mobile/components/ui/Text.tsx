import { createContext, use, type ReactNode } from 'react';
import { classes } from './classes';
import { claimTap } from './doubleTap';
import { BaseText } from './primitives';
import type { BaseTextProps } from './primitives.types';
import { tones, type Tone } from './tones';
import { MAX_TEXT_SCALE } from './useTextScale';

const variants = {
  display: ['text-[36px] leading-[44px] tracking-[-0.8px]', 'font-semibold'],
  title: ['text-[24px] leading-[30px] tracking-[-0.4px]', 'font-semibold'],
  heading: ['text-[18px] leading-[24px] tracking-[-0.2px]', 'font-semibold'],
  body: ['text-[16px] leading-[23px]', 'font-sans'],
  label: ['text-[14px] leading-[20px]', 'font-medium'],
  caption: ['text-[13px] leading-[18px]', 'font-sans'],
  overline: ['text-[12px] leading-[16px] uppercase tracking-[0.6px]', 'font-semibold'],
  book: ['text-[18px] leading-[24px]', 'font-serif-bold'],
  quote: ['text-[15px] leading-[23px]', 'font-serif'],
  code: ['text-[28px] leading-[36px] tracking-[4px]', 'font-mono'],
} as const;

const weights = { regular: 'font-sans', medium: 'font-medium', semibold: 'font-semibold' };

/** Type that is already large grows less with the system's text size, as the platforms' own does. */
const growthLimits: Partial<Record<keyof typeof variants, number>> = {
  display: 1.25,
  title: 1.5,
  heading: 1.6,
  book: 1.6,
  code: 1.4,
};

export interface TextProps extends BaseTextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  weight?: keyof typeof weights;
}

const InsideText = createContext(false);

/** Size, colour and weight come from props; `className` is for layout. Nested text inherits. */
export function Text({
  variant,
  tone,
  weight,
  className,
  onPress,
  ...props
}: TextProps): ReactNode {
  const nested = use(InsideText);
  const [size, family] = variant || !nested ? variants[variant ?? 'body'] : [];
  const color = (tone || !nested) && tones[tone ?? 'default'].text;
  const text = (
    <BaseText
      maxFontSizeMultiplier={size ? (growthLimits[variant ?? 'body'] ?? MAX_TEXT_SCALE) : undefined}
      className={classes(size, weight ? weights[weight] : family, color, className)}
      onPress={
        onPress &&
        (() => {
          claimTap();
          onPress();
        })
      }
      {...props}
    />
  );
  return nested ? text : <InsideText value>{text}</InsideText>;
}
