import type { Chapter, Section } from './chapters';
import type { Figure } from './figures';
import { GREY, MARGIN, WHITE, WIDTH, type Sheet } from './sheet';

const COLUMN = WIDTH - 2 * MARGIN;

export function drawHeading(sheet: Sheet, title: string, colour: string): void {
  sheet.box(0, 0, WIDTH, 8, 0, { fill: colour });
  sheet.text(title, MARGIN, 70, { font: 'bold', size: 20, colour });
}

export function drawFooter(sheet: Sheet, title: string, label: string): void {
  sheet.text(title, MARGIN, 572, { size: 8, colour: GREY });
  sheet.text(label, WIDTH - MARGIN, 572, { font: 'bold', size: 8, align: 'right' });
}

export function drawParagraphs(sheet: Sheet, paragraphs: string[], top: number): number {
  return paragraphs.reduce((y, text) => sheet.paragraph(text, MARGIN, y) + 9, top);
}

export function drawOpening(
  sheet: Sheet,
  chapter: Chapter,
  number: number,
  { colour, figure }: { colour: string; figure: Figure },
): void {
  sheet.box(0, 0, WIDTH, 150, 0, { fill: colour });
  sheet.oval(350, 20, 90, 90, { fill: WHITE, opacity: 0.1 });
  sheet.text(`CHAPTER ${number}`, MARGIN, 84, { font: 'bold', size: 10, colour: WHITE });
  sheet.text(chapter.title, MARGIN, 118, { font: 'bold', size: 27, colour: WHITE });
  drawParagraphs(sheet, chapter.paragraphs, 188);
  sheet.box(MARGIN, 290, COLUMN, 210, 10, { fill: colour, opacity: 0.07 });
  figure(sheet);
  const caption = `Figure ${number}. ${chapter.aside}`;
  sheet.paragraph(caption, MARGIN, 518, { font: 'italic', size: 10.5, colour: GREY });
}

function drawList(
  sheet: Sheet,
  items: string[],
  top: number,
  colour: string,
  marker: (place: number) => string,
): number {
  return items.reduce((y, item, place) => {
    sheet.text(marker(place), MARGIN, y, { font: 'bold', size: 11, colour });
    return sheet.paragraph(item, MARGIN + 18, y) + 9;
  }, top);
}

export function drawSection(sheet: Sheet, section: Section, colour: string): void {
  drawHeading(sheet, section.title, colour);
  drawParagraphs(sheet, section.paragraphs, 102);
  if (section.aside) {
    sheet.box(MARGIN, 462, COLUMN, 76, 10, { fill: colour, opacity: 0.09 });
    sheet.text('KEY IDEA', MARGIN + 16, 484, { font: 'bold', size: 8.5, colour });
    sheet.paragraph(section.aside, MARGIN + 16, 503, { font: 'italic' }, WIDTH - MARGIN - 16);
    return;
  }
  const subheading = { font: 'bold', size: 12, colour } as const;
  sheet.text('What you have learned', MARGIN, 110, subheading);
  const y = drawList(sheet, section.points, 136, colour, () => '•') + 22;
  sheet.text('Check your understanding', MARGIN, y, subheading);
  drawList(sheet, section.questions, y + 26, colour, (place) => `${place + 1}.`);
}
