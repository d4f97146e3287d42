import { escapeMarkup } from '../text';
import { NAMESPACE } from './styles';

/** Excel reads `_x0041_` as "A", unless its first underscore is itself written that way. */
export const escapeString = (text: string): string =>
  escapeMarkup(text).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');

/** A workbook's texts. Cells could hold their own, but phones' previews do not show those. */
export class SharedStrings {
  private readonly indexes = new Map<string, number>();

  indexOf(text: string): number {
    const index = this.indexes.get(text) ?? this.indexes.size;
    this.indexes.set(text, index);
    return index;
  }

  toXml(): string {
    const items = [...this.indexes.keys()].map(
      (text) =>
        `<si><t${text.includes('\n') ? ' xml:space="preserve"' : ''}>${escapeString(text)}</t></si>`,
    );
    return `<sst ${NAMESPACE}>${items.join('')}</sst>`;
  }
}
