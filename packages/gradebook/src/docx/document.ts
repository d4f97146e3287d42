import { RELATIONSHIPS, relationshipId, zipOfficeFile } from '../ooxml/package';
import type { ExportOptions } from '../options';
import {
  FOOTER_HEIGHT,
  MARGIN,
  TYPE,
  type PageSize,
  type Printout,
  type Section,
} from '../print/printout';
import { NAMESPACE, paragraph, runs, twips } from './markup';
import { stylesXml } from './styles';
import { tableXml } from './table';

const LINE_STYLES = { title: 'Title', subtitle: 'Subtitle', heading: 'Heading1', note: 'Note' };

// Without this, Word opens the file in compatibility mode.
const SETTINGS = `<w:settings ${NAMESPACE}><w:compat><w:compatSetting w:name="compatibilityMode" w:uri="http://schemas.microsoft.com/office/word" w:val="15"/></w:compat></w:settings>`;

// Word needs a paragraph after the last table. This one is too small to start a blank page.
const CLOSING = '<w:p><w:pPr><w:spacing w:line="20" w:lineRule="exact"/></w:pPr></w:p>';

function sectionXml(section: Section): string {
  const lines = section.lines.map(({ style, text }, index) =>
    paragraph(
      LINE_STYLES[style],
      runs(text),
      section.startsPage && index === 0 ? '<w:pageBreakBefore/>' : '',
    ),
  );
  return lines.join('') + tableXml(section);
}

function pageSetup({ width, height }: PageSize): string {
  const margin = twips(MARGIN);
  return (
    `<w:sectPr><w:footerReference w:type="default" r:id="${relationshipId(0)}"/>` +
    `<w:pgSz w:w="${twips(width)}" w:h="${twips(height)}" w:orient="${width > height ? 'landscape' : 'portrait'}"/>` +
    `<w:pgMar w:top="${margin}" w:right="${margin}" w:bottom="${twips(MARGIN + FOOTER_HEIGHT)}" w:left="${margin}" w:header="${twips(MARGIN - TYPE.small.line)}" w:footer="${margin}" w:gutter="0"/></w:sectPr>`
  );
}

function footerXml({ footer }: Printout, { labels }: ExportOptions): string {
  const field = (name: string): string =>
    `<w:fldSimple w:instr="${name}">${runs('1')}</w:fldSimple>`;
  const number =
    runs(`${labels.page} `) + field('PAGE') + runs(` ${labels.of} `) + field('NUMPAGES');
  return `<w:ftr ${NAMESPACE}>${paragraph('Footer', `${runs(footer)}<w:r><w:tab/></w:r>${number}`)}</w:ftr>`;
}

export function writeDocx(printout: Printout, options: ExportOptions): Promise<Uint8Array> {
  const body = printout.sections.map(sectionXml).join('') + CLOSING + pageSetup(printout.page);
  return zipOfficeFile({
    title: printout.title,
    family: 'wordprocessingml',
    folder: 'word',
    main: {
      name: 'document.xml',
      role: 'document.main',
      xml: `<w:document ${NAMESPACE} xmlns:r="${RELATIONSHIPS}"><w:body>${body}</w:body></w:document>`,
    },
    parts: [
      { name: 'footer1.xml', role: 'footer', xml: footerXml(printout, options) },
      { name: 'styles.xml', role: 'styles', xml: stylesXml(printout.page, options.locale) },
      { name: 'settings.xml', role: 'settings', xml: SETTINGS },
    ],
  });
}
