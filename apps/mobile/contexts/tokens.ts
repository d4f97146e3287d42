const dark = {
  page: '#111113',
  card: '#191a1d',
  field: '#232427',
  hairline: '#2e3136',
  ink: '#fafafa',
  muted: '#aaaab1',
  accent: '#48c1ff',
  success: '#2faf7f',
  caution: '#fcc245',
  warning: '#f67c15',
  danger: '#d6363f',
  onAccent: '#111113',
  onDanger: '#ffffff',
  accentInk: '#48c1ff',
  successInk: '#45c996',
  cautionInk: '#fcc245',
  warningInk: '#ff9a45',
  dangerInk: '#ff8087',
};

export type Palette = typeof dark;
export type ColorName = keyof Palette;
export type Scheme = 'light' | 'dark';

const light: Palette = {
  ...dark,
  page: '#fbfbfb',
  card: '#eeeeef',
  field: '#dddde0',
  hairline: '#d5d7db',
  ink: '#2f3035',
  muted: '#5c5d66',
  accent: '#27b1fa',
  accentInk: '#05629e',
  successInk: '#0b6a48',
  cautionInk: '#775500',
  warningInk: '#964300',
  dangerInk: '#b01f28',
};

/** Plain names are fills. Each `…Ink` is the shade of that fill which reads as text on any ground. */
export const palettes: Record<Scheme, Palette> = { dark, light };

export const fonts = {
  sans: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  serif: 'Domine_400Regular',
  'serif-bold': 'Domine_600SemiBold',
  mono: 'JetBrainsMono_600SemiBold',
} as const;

/** In browsers, the family of the icons that the app uses. */
export const ICON_FONT = 'icons';

/** A palette as CSS variables of RGB channels: `accentInk` is `--accent-ink`, for `text-accent-ink`. */
export function cssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([name, hex]) => [
      `--${name.replace(/[A-Z]/, '-$&').toLowerCase()}`,
      [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' '),
    ]),
  );
}

/** Tell subjects and classes apart, the same in both themes. */
export const labelColors = {
  sky: '#27b1fa',
  green: '#2faf7f',
  yellow: '#fcc245',
  orange: '#f67c15',
  red: '#e5484d',
  pink: '#ec6cb9',
  violet: '#9b7bf5',
  teal: '#1fc2c2',
} as const;
