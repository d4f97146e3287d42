// Draws the app's icons and splash image into apps/mobile: npx tsx tools/draw-icons.ts
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { logoPaths } from '@/assets/logo';
import { palettes } from '@/contexts/tokens';
import { findChromium } from './chromium';
import { appFolder } from './expo';

const { accent, onAccent } = palettes.dark;

interface Picture {
  size: number;
  /** The share of the picture's width that the logo takes. */
  scale: number;
  ink: string;
  /** The corner radius of an accent ground, in percent. Without one the ground is clear. */
  ground?: number;
}

const pictures: Record<string, Picture> = {
  'assets/images/icon': { size: 1024, scale: 0.66, ink: onAccent, ground: 0 },
  // Android crops an adaptive icon to any shape that covers the middle 61%.
  'assets/images/adaptive-icon': { size: 1024, scale: 0.44, ink: onAccent },
  'assets/images/notification-icon': { size: 96, scale: 0.92, ink: '#ffffff' },
  'assets/images/splash': { size: 512, scale: 0.66, ink: onAccent, ground: 26 },
  'assets/images/favicon': { size: 96, scale: 0.76, ink: onAccent, ground: 22 },
  'public/icons/192': { size: 192, scale: 0.66, ink: onAccent, ground: 22 },
  'public/icons/512': { size: 512, scale: 0.66, ink: onAccent, ground: 22 },
  // A launcher may crop it to a circle of 80%.
  'public/icons/maskable': { size: 512, scale: 0.54, ink: onAccent, ground: 0 },
  'public/icons/apple-touch': { size: 180, scale: 0.66, ink: onAccent, ground: 0 },
};

function draw({ scale, ink, ground }: Picture): string {
  const offset = 50 * (1 - scale);
  return `<body style="margin: 0"><svg viewBox="0 0 100 100" style="display: block">
    ${ground === undefined ? '' : `<rect width="100" height="100" rx="${ground}" fill="${accent}"/>`}
    <g transform="translate(${offset} ${offset}) scale(${scale})" fill="${ink}" fill-rule="evenodd">
      ${logoPaths.map((path) => `<path d="${path}"/>`).join('')}
    </g>
  </svg></body>`;
}

const browser = await chromium.launch({ executablePath: findChromium() });
for (const [name, picture] of Object.entries(pictures)) {
  const page = await browser.newPage({ viewport: { width: picture.size, height: picture.size } });
  await page.setContent(draw(picture));
  await page.screenshot({
    path: join(appFolder, `${name}.png`),
    omitBackground: true,
  });
}
await browser.close();
