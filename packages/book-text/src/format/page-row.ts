import { bodyOf } from '../page/body';
import type { PageContent, PageSize, PageText, Run } from '../page/types';
import { foldPage, type Anchors, type FoldedPage } from '../text/fold';
import { readRuns, writeRuns } from './geometry';
import { check, isIntegers, isList, readJson } from './read';

/** A page as it goes into an index: its own row, and its share of the text that search reads. */
export interface IndexedPage {
  row: string;
  folded: FoldedPage;
}

export function indexPage(content: PageContent): IndexedPage {
  const { anchors, ...folded } = foldPage(content.text, bodyOf(content));
  return { row: `${JSON.stringify([content.text, anchors])}\t${writeRuns(content)}`, folded };
}

/** A page's row. Snippets need only its text, so its geometry is read on first use. */
export class StoredPage implements PageText {
  readonly text: string;
  readonly anchors: Anchors;
  readonly size: PageSize;
  private geometry: string | Run[];

  constructor(row: string | undefined, size: PageSize) {
    const [words, geometry = ''] = row?.split('\t', 2) ?? [];
    const fields = readJson(words, 'page');
    check(isList(fields), 'page');
    const [text, anchors] = fields;
    check(typeof text === 'string' && isIntegers(anchors), 'page');
    this.text = text;
    this.anchors = anchors;
    this.size = size;
    this.geometry = geometry;
  }

  get runs(): Run[] {
    if (typeof this.geometry === 'string') this.geometry = readRuns(this.geometry, this.text);
    return this.geometry;
  }
}
