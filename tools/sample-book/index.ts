import { PDFDocument, StandardFonts } from 'pdf-lib';
import { drawFooter, drawOpening, drawSection } from './chapter-pages';
import { readChapters } from './chapters';
import { CHAPTER_ART } from './figures';
import { GLOSSARY } from './glossary';
import { addOutline, addPageLabels, type Bookmark } from './navigation';
import { drawContents, drawCover, drawGlossary, drawPreface } from './outer-pages';
import { HEIGHT, Sheet, WIDTH } from './sheet';

export const SAMPLE_BOOK_TITLE = 'The Living World';

/** A 40-page biology reader with an outline and page labels. Its bytes are the same every time. */
export async function makeSampleBook(): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(SAMPLE_BOOK_TITLE);
  pdf.setLanguage('en-GB');
  const fonts = {
    body: pdf.embedStandardFont(StandardFonts.TimesRoman),
    italic: pdf.embedStandardFont(StandardFonts.TimesRomanItalic),
    label: pdf.embedStandardFont(StandardFonts.Helvetica),
    bold: pdf.embedStandardFont(StandardFonts.HelveticaBold),
  };
  const newSheet = (): Sheet => new Sheet(pdf.addPage([WIDTH, HEIGHT]), fonts);

  function addPage(title: string, footer: string, draw: (sheet: Sheet) => void): Bookmark {
    const sheet = newSheet();
    draw(sheet);
    drawFooter(sheet, footer, String(pdf.getPageCount()));
    return { title, page: pdf.getPageCount(), children: [] };
  }

  const [cover, preface, contents] = [newSheet(), newSheet(), newSheet()];
  addPageLabels(pdf, pdf.getPageCount());

  const bookmarks = (await readChapters()).map((chapter, place) => {
    const art = CHAPTER_ART[place];
    if (!art) throw new Error(`The chapter "${chapter.title}" has no figure`);
    const opening = addPage(`${place + 1}. ${chapter.title}`, SAMPLE_BOOK_TITLE, (sheet) =>
      drawOpening(sheet, chapter, place + 1, art),
    );
    const children = chapter.sections.map((section) =>
      addPage(section.title, `Chapter ${place + 1}`, (sheet) =>
        drawSection(sheet, section, art.colour),
      ),
    );
    return { ...opening, children };
  });

  const addGlossary = (title: string, entries: typeof GLOSSARY): Bookmark =>
    addPage('Glossary', SAMPLE_BOOK_TITLE, (sheet) => drawGlossary(sheet, title, entries));
  bookmarks.push(addGlossary('Glossary', GLOSSARY.slice(0, GLOSSARY.length / 2)));
  addGlossary('Glossary, continued', GLOSSARY.slice(GLOSSARY.length / 2));

  drawCover(cover);
  drawPreface(preface);
  drawFooter(preface, SAMPLE_BOOK_TITLE, 'ii');
  drawContents(contents, bookmarks);
  drawFooter(contents, SAMPLE_BOOK_TITLE, 'iii');
  addOutline(pdf, bookmarks);
  return pdf.save();
}
