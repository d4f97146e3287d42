import { escapeMarkup } from '../text';

export const NAMESPACE = 'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"';

/** Hebrew or Arabic words, with the spaces between them. */
const RIGHT_TO_LEFT =
  /([\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]+(?: [\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]+)*)/;

export const twips = (points: number): number => Math.round(points * 20);

/** Word orders right-to-left words correctly only in a run that is marked so. */
export function runs(text: string): string {
  return text
    .split(RIGHT_TO_LEFT)
    .map((piece, index) => {
      if (piece === '') return '';
      const lines = escapeMarkup(piece).replace(/\n/g, '</w:t><w:br/><w:t xml:space="preserve">');
      const direction = index % 2 === 1 ? '<w:rPr><w:rtl/></w:rPr>' : '';
      return `<w:r>${direction}<w:t xml:space="preserve">${lines}</w:t></w:r>`;
    })
    .join('');
}

export function paragraph(style: string, content: string, properties = ''): string {
  return `<w:p><w:pPr><w:pStyle w:val="${style}"/>${properties}</w:pPr>${content}</w:p>`;
}
