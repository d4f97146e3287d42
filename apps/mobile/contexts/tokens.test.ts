import { describe, expect, test } from 'vitest';
import { cssVariables, palettes } from './tokens';

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

function luminance(color: number[]) {
  const [r, g, b] = color.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

/** WCAG 2's contrast ratio. */
function contrast(one: number[], other: number[]) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const FILLS = ['accent', 'success', 'caution', 'warning', 'danger'] as const;
const GROUNDS = ['page', 'card', 'field'] as const;

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  test.each(['ink', 'muted', ...FILLS.map((fill) => `${fill}Ink`)])(
    '%s reads on every ground',
    (ink) => {
      for (const ground of GROUNDS) {
        expect(
          contrast(channels(palette[ink]), channels(palette[ground])),
          ground,
        ).toBeGreaterThanOrEqual(4.5);
      }
    },
  );

  test.each(FILLS)('text reads on a tint of %s', (fill) => {
    for (const ground of ['page', 'card']) {
      const under = channels(palette[ground]);
      const tint = channels(palette[fill]).map((c, at) => 0.15 * c + 0.85 * under[at]);
      expect(contrast(channels(palette[`${fill}Ink`]), tint), ground).toBeGreaterThanOrEqual(4.5);
    }
  });

  test('labels read on solid buttons', () => {
    expect(contrast(channels(palette.onAccent), channels(palette.accent))).toBeGreaterThanOrEqual(
      4.5,
    );
    expect(contrast(channels(palette.onDanger), channels(palette.danger))).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});

test('colours become the variables that class names use', () => {
  expect(cssVariables(palettes.light)).toMatchObject({
    '--page': '251 251 251',
    '--accent-ink': '5 98 158',
  });
});
