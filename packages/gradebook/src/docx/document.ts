import { RELATIONSHIPS, relationshipId, type OfficeFile, type Part } from '../ooxml/package';
import type { ExportOptions } from '../options';
import {
  COLORS,
  contentWidth,
  FOOTER_HEIGHT,
  MARGIN,
  type Block,
  type Chapter,
  type PageSize,
  type Printout,
} from '../print/printout';
import { chartPart, chartXml } from './chart';
import { NAMESPACE, paragraph, runs, shading, twips } from './markup';
import { stylesXml } from './styles';
import { boxesXml, tableXml } from './table';

const LINE_STYLES = {
  title: 'Title',
  subtitle: 'Subtitle',
  heading: 'Heading1',
  note: 'Note',
  body: 'Body',
};
const TAB = '<w:r><w:tab/></w:r>';

// Without this, Word opens the file in compatibility mode.
const SETTINGS = `<w:settings ${NAMESPACE}><w:compat><w:compatSetting w:name="compatibilityMode" w:uri="http://schemas.microsoft.com/office/word" w:val="15"/></w:compat></w:settings>`;

/** Adds a part to the file, and gives the id by which the document refers to it. */
const attach = (parts: Part[], part: Part): string => relationshipId(parts.push(part) - 1);

function bodyXml(block: Block, width: number, parts: Part[]): string {
  switch (block.type) {
    case 'table':
      return tableXml(block);
    case 'chart': {
      const id = parts.length;
      const part = { name: `charts/chart${id}.xml`, role: 'chart', xml: chartPart(block, width) };
      return chartXml(block, width, attach(parts, { ...part, family: 'drawingml' }), id);
    }
    case 'tiles': {
      const tiles = block.tiles.map(
        ({ label, value }) => paragraph('Cell', runs(label)) + paragraph('Tile', runs(value)),
      );
      return boxesXml('Tiles', tiles, width, shading(COLORS.header));
    }
    case 'signatures': {
      const lines = block.captions.map((caption) => paragraph('Signature', runs(caption)));
      return boxesXml('Plain', lines, width);
    }
  }
}

function blockXml(block: Block, width: number, parts: Part[]): string {
  const startsPage = block.type === 'table' && block.startsPage;
  const lines = block.lines.map(({ style, text }, index) =>
    paragraph(
      LINE_STYLES[style],
      runs(text),
      startsPage && index === 0 ? '<w:pageBreakBefore/>' : '',
    ),
  );
  // Two tables with nothing between them would be read as one.
  return (lines.join('') || paragraph('Closing', '')) + bodyXml(block, width, parts);
}

/** Each chapter is a section of its own. The footer is the first of the parts. */
function sectionSetup({ header }: Chapter, { width, height }: PageSize, parts: Part[]): string {
  const headerId =
    header &&
    attach(parts, {
      name: `header${parts.length}.xml`,
      role: 'header',
      xml: `<w:hdr ${NAMESPACE}>${paragraph('Header', runs(header.left) + TAB + runs(header.right))}</w:hdr>`,
    });
  const margin = twips(MARGIN);
  return (
    `<w:sectPr>${headerId ? `<w:headerReference w:type="default" r:id="${headerId}"/>` : ''}` +
    `<w:footerReference w:type="default" r:id="${relationshipId(0)}"/>` +
    `<w:pgSz w:w="${twips(width)}" w:h="${twips(height)}"${width > height ? ' w:orient="landscape"' : ''}/>` +
    `<w:pgMar w:top="${margin}" w:right="${margin}" w:bottom="${twips(MARGIN + FOOTER_HEIGHT)}" w:left="${margin}" w:header="${margin}" w:footer="${margin}" w:gutter="0"/>` +
    '<w:pgNumType w:start="1"/></w:sectPr>'
  );
}

function footerXml({ footer, chapters }: Printout, { labels }: ExportOptions): string {
  const field = (name: string): string =>
    `<w:fldSimple w:instr="${name}">${runs('1')}</w:fldSimple>`;
  // Only Word can count the pages of one section.
  const total = chapters.length > 1 ? '' : runs(` ${labels.of} `) + field('NUMPAGES');
  const number = runs(`${labels.page} `) + field('PAGE') + total;
  return `<w:ftr ${NAMESPACE}>${paragraph('Footer', runs(footer) + TAB + number)}</w:ftr>`;
}

export function docxOf(printout: Printout, options: ExportOptions): OfficeFile {
  const { title, page, chapters } = printout;
  const parts: Part[] = [
    { name: 'footer1.xml', role: 'footer', xml: footerXml(printout, options) },
    { name: 'styles.xml', role: 'styles', xml: stylesXml(page, options.locale) },
    { name: 'settings.xml', role: 'settings', xml: SETTINGS },
  ];
  const body = chapters.map((chapter, index) => {
    const blocks = chapter.blocks.map((block) => blockXml(block, contentWidth(page), parts));
    const setup = sectionSetup(chapter, page, parts);
    // A section's setup is in its last paragraph, except the last one's, which ends the body.
    const isLast = index === chapters.length - 1;
    return (
      blocks.join('') +
      (isLast ? paragraph('Closing', '') + setup : paragraph('Closing', '', setup))
    );
  });
  return {
    title,
    family: 'wordprocessingml',
    folder: 'word',
    main: {
      name: 'document.xml',
      role: 'document.main',
      xml: `<w:document ${NAMESPACE} xmlns:r="${RELATIONSHIPS}"><w:body>${body.join('')}</w:body></w:document>`,
    },
    parts,
  };
}
