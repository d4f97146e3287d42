import { LineCapStyle, rgb, type PDFFont, type PDFPage, type RGB } from 'pdf-lib';

export const WIDTH = 400;
export const HEIGHT = 600;
export const MARGIN = 40;
export const INK = '#22262b';
export const GREY = '#5c636b';
export const WHITE = '#ffffff';

export type Fonts = Record<'body' | 'italic' | 'label' | 'bold', PDFFont>;

export interface TextStyle {
  font?: keyof Fonts;
  size?: number;
  colour?: string;
  align?: 'left' | 'centre' | 'right';
}

export interface Paint {
  fill?: string;
  stroke?: string;
  width?: number;
  opacity?: number;
}

function colourOf(hex: string): RGB {
  const channel = (at: number): number => parseInt(hex.slice(at, at + 2), 16) / 255;
  return rgb(channel(1), channel(3), channel(5));
}

/** Draws on one page, measuring in points from its top left. */
export class Sheet {
  private readonly page: PDFPage;
  private readonly fonts: Fonts;

  constructor(page: PDFPage, fonts: Fonts) {
    this.page = page;
    this.fonts = fonts;
  }

  path(svg: string, { fill, stroke, width = 1.5, opacity }: Paint): void {
    this.page.drawSvgPath(svg, {
      x: 0,
      y: HEIGHT,
      ...(fill && { color: colourOf(fill), opacity }),
      ...(stroke && { borderColor: colourOf(stroke), borderWidth: width, borderOpacity: opacity }),
      borderLineCap: LineCapStyle.Round,
    });
  }

  box(x: number, y: number, w: number, h: number, radius: number, paint: Paint): void {
    const [right, bottom] = [x + w, y + h];
    const arc = `A ${radius} ${radius} 0 0 1`;
    const rounded = `M ${x + radius} ${y} H ${right - radius} ${arc} ${right} ${y + radius}
      V ${bottom - radius} ${arc} ${right - radius} ${bottom} H ${x + radius}
      ${arc} ${x} ${bottom - radius} V ${y + radius} ${arc} ${x + radius} ${y} Z`;
    const square = `M ${x} ${y} H ${right} V ${bottom} H ${x} Z`;
    this.path(radius > 0 ? rounded.replace(/\s+/g, ' ') : square, paint);
  }

  oval(x: number, y: number, across: number, down: number, paint: Paint): void {
    const arc = `A ${across} ${down} 0 0 1`;
    this.path(`M ${x - across} ${y} ${arc} ${x + across} ${y} ${arc} ${x - across} ${y} Z`, paint);
  }

  arrow(x: number, y: number, toX: number, toY: number, stroke: string): void {
    const angle = Math.atan2(toY - y, toX - x);
    const barb = (turn: number): string =>
      `M ${toX} ${toY} L ${toX - 7 * Math.cos(angle + turn)} ${toY - 7 * Math.sin(angle + turn)}`;
    this.path(`M ${x} ${y} L ${toX} ${toY} ${barb(0.5)} ${barb(-0.5)}`, { stroke, width: 2 });
  }

  /** One line, whose baseline is at `y`. */
  text(text: string, x: number, y: number, style: TextStyle = {}): void {
    const { font = 'label', size = 9, colour = INK, align = 'left' } = style;
    const width = this.fonts[font].widthOfTextAtSize(text, size);
    this.page.drawText(text, {
      x: x - { left: 0, centre: width / 2, right: width }[align],
      y: HEIGHT - y,
      font: this.fonts[font],
      size,
      color: colourOf(colour),
    });
  }

  /** Text wrapped between `x` and `right`. Returns the baseline of the line after it. */
  paragraph(
    text: string,
    x: number,
    y: number,
    style: TextStyle = {},
    right = WIDTH - MARGIN,
  ): number {
    const { font = 'body', size = 13.5 } = style;
    const lines: string[] = [];
    for (const word of text.split(' ')) {
      const longer = `${lines.at(-1)} ${word}`;
      const fits =
        lines.length > 0 && this.fonts[font].widthOfTextAtSize(longer, size) <= right - x;
      if (fits) lines[lines.length - 1] = longer;
      else lines.push(word);
    }
    const leading = size * 1.42;
    lines.forEach((line, row) => this.text(line, x, y + row * leading, { ...style, font, size }));
    return y + lines.length * leading;
  }
}
