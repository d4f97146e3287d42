import type { CharacterBox } from '@textbook/book-text';
import type { Ref } from 'react';

/** A stretch of text in one look. What it leaves out, it takes from the whole. */
export interface TextSpan {
  text: string;
  style: {
    fontFamily?: string;
    fontWeight?: 'bold';
    fontStyle?: 'italic';
    color?: string;
    backgroundColor?: string;
    textDecorationLine?: 'underline';
    textDecorationColor?: string;
  };
  script?: 'super' | 'sub';
  testID?: string;
  /** Makes it a link. */
  onPress?: () => void;
}

export interface TextFont {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  color: string;
}

export interface MeasuredTextRef {
  /** A box for each UTF-16 unit that is drawn, from the text's top left. None until it is laid out. */
  boxes: (width: number) => (CharacterBox | undefined)[];
}

export interface MeasuredTextProps {
  spans: readonly TextSpan[];
  font: TextFont;
  rtl: boolean;
  heading: boolean;
  /** An ISO 639-1 code, or empty. */
  language: string;
  /** Called when `boxes` has changed after a render. A browser knows them at once, and never calls. */
  onMeasured: () => void;
  ref: Ref<MeasuredTextRef>;
}

/** The size of raised and lowered type, against the rest. */
export const SCRIPT_SCALE = 0.72;
