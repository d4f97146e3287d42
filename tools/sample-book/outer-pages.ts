import { drawHeading, drawParagraphs } from './chapter-pages';
import { HEIGHT, MARGIN, WHITE, WIDTH, type Sheet } from './sheet';
import type { Bookmark } from './navigation';

const FOREST = '#123f33';
const LIME = '#b5e08c';

export function drawCover(sheet: Sheet): void {
  sheet.box(0, 0, WIDTH, HEIGHT, 0, { fill: FOREST });
  sheet.oval(318, 290, 46, 46, { fill: '#f2c14e' });
  sheet.path('M 196 600 C 196 520 200 440 214 350', { stroke: LIME, width: 4 });
  const leaves = [
    [198, 540, -150, -70, '#2f8557'],
    [199, 505, 160, -62, '#3f9b5c'],
    [203, 445, -125, -92, '#63b56b'],
    [207, 405, 105, -70, '#8ccb7a'],
    [214, 352, -42, -98, LIME],
  ] as const;
  for (const [x, y, across, up, fill] of leaves) {
    const bulge = (side: number): string =>
      `Q ${x + across / 2 + side * up * 0.45} ${y + up / 2 - side * across * 0.45}`;
    const tip = `${x + across} ${y + up}`;
    sheet.path(`M ${x} ${y} ${bulge(1)} ${tip} ${bulge(-1)} ${x} ${y} Z`, { fill });
    sheet.path(`M ${x} ${y} l ${across * 0.8} ${up * 0.8}`, { stroke: FOREST, opacity: 0.5 });
  }
  sheet.text('A BIOLOGY READER', MARGIN, 78, { font: 'bold', size: 11, colour: LIME });
  sheet.text('The Living', MARGIN, 132, { font: 'bold', size: 46, colour: WHITE });
  sheet.text('World', MARGIN, 180, { font: 'bold', size: 46, colour: WHITE });
  sheet.text('From cells to ecosystems', MARGIN, 212, { font: 'italic', size: 16, colour: LIME });
}

export function drawPreface(sheet: Sheet): void {
  drawHeading(sheet, 'How to use this book', FOREST);
  const paragraphs = [
    'Biology is the study of living things: what they are made of, how they work, and how they came to be. This reader starts with a single cell and ends with the whole planet.',
    'Each chapter opens with a figure. Three short sections follow, each with one key idea to remember. The review at the end sums up the chapter and asks four questions. Try them before you look back.',
    'Read actively. Highlight the sentences that explain why something happens, and add a note in your own words. Bookmark any page that you want to ask about in class.',
    'When you meet a word that you do not know, look in the glossary at the back, or search the book to see where else it is used.',
  ];
  drawParagraphs(sheet, paragraphs, 102);
}

export function drawContents(sheet: Sheet, bookmarks: Bookmark[]): void {
  drawHeading(sheet, 'Contents', FOREST);
  bookmarks.forEach(({ title, page, children }, place) => {
    const y = 112 + place * 55;
    sheet.text(title, MARGIN, y, { font: 'bold', size: 12 });
    sheet.text(String(page), WIDTH - MARGIN, y, { font: 'bold', size: 12, align: 'right' });
    const topics = children.slice(0, -1).map((section) => section.title);
    sheet.paragraph(topics.join(' · '), MARGIN, y + 17, { font: 'italic', size: 10.5 });
  });
}

export function drawGlossary(sheet: Sheet, title: string, entries: [string, string][]): void {
  drawHeading(sheet, title, FOREST);
  entries.reduce((y, [term, meaning]) => {
    sheet.text(term, MARGIN, y, { font: 'bold', size: 10, colour: FOREST });
    return sheet.paragraph(meaning, MARGIN + 92, y, { size: 11.5 }) + 11;
  }, 104);
}
