import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, parse } from 'node:path';
import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';
import { fonts, ICON_FONT } from '../../apps/mobile/contexts/tokens';
import { appFolder } from '../expo';
import { filesIn, NOT_SOURCE } from './part';

const { resolve } = createRequire(import.meta.url);
const FOLDER = 'fonts';

/** Fontsource cuts each face by script, and a browser fetches only the parts that a page shows. */
const faces: Record<keyof typeof fonts, string> = {
  sans: '@fontsource/inter/400.css',
  medium: '@fontsource/inter/500.css',
  semibold: '@fontsource/inter/600.css',
  serif: '@fontsource/domine/400.css',
  'serif-bold': '@fontsource/domine/600.css',
  mono: '@fontsource/jetbrains-mono/600.css',
};

/** Writes a file under a name that holds a hash of its content, and gives that name. */
function save(output: string, file: string, content: Buffer | string): string {
  const { name, ext } = parse(file);
  const hashed = `${name}-${createHash('md5').update(content).digest('hex')}${ext}`;
  writeFileSync(join(output, FOLDER, hashed), content);
  return hashed;
}

/** As on phones, each weight is a family of its own. */
function faceRules(output: string, family: string, stylesheet: string): string {
  const copy = (file: string): string =>
    save(output, file, readFileSync(join(dirname(stylesheet), file)));
  return readFileSync(stylesheet, 'utf8')
    .replaceAll(/font-family: .*;/g, `font-family: ${family};`)
    .replaceAll(/font-weight: .*;/g, '')
    .replaceAll(/src: url\((.*?\.woff2)\).*;/g, (_, file: string) => `src: url(${copy(file)});`);
}

/** As Tailwind finds classes: every quoted word of the source that names an icon, and its outline. */
function findIcons(): [name: string, code: number][] {
  const words = new Set(
    filesIn(appFolder, NOT_SOURCE)
      .filter((file) => /\.tsx?$/.test(file))
      .flatMap((file) => readFileSync(file, 'utf8').match(/(?<=['"`])[a-z-]+(?=['"`])/g) ?? []),
  );
  return Object.entries(glyphMap).filter(
    ([name]) => words.has(name) || words.has(name.replace(/-outline$/, '')),
  );
}

/** The classes of `components/ui/Glyph.web.tsx`. */
async function iconRules(output: string): Promise<string> {
  const icons = findIcons();
  const font = await subsetFont(
    readFileSync(resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf')),
    String.fromCodePoint(...icons.map(([, code]) => code)),
    { targetFormat: 'woff2' },
  );
  return [
    `@font-face { font-family: ${ICON_FONT}; src: url(${save(output, 'icons.woff2', font)}); }`,
    `.icon { font-family: ${ICON_FONT}; line-height: normal; }`,
    ...icons.map(([name, code]) => `.icon-${name}::before { content: '\\${code.toString(16)}'; }`),
  ].join('\n');
}

/** Writes the app's fonts and icons as WOFF2, and gives the path of their stylesheet. */
export async function writeFonts(output: string): Promise<string> {
  mkdirSync(join(output, FOLDER));
  const rules = Object.entries(faces).map(([role, stylesheet]) =>
    faceRules(output, fonts[role as keyof typeof fonts], resolve(stylesheet)),
  );
  return `${FOLDER}/${save(output, 'fonts.css', [...rules, await iconRules(output)].join('\n'))}`;
}
