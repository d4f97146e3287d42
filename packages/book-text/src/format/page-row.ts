import { bodyOf } from '../page/body';
import type { Block, Link, PageStructure, Style } from '../page/structure';
import type { PageContent, PageSize, PageText, Run } from '../page/types';
import { foldPage, type Anchors } from '../text/fold';
import { readRuns, writeRuns } from './geometry';
import { check, isIntegers, isList, readJson } from './read';
import {
  readBlocks,
  readLinks,
  readStyles,
  writeBlocks,
  writeLinks,
  writeStyles,
} from './structure';
import { foldStructure, type SearchPage } from './text-part';

/** A page as it goes into an index: its own row, and its share of the text that search reads. */
export interface IndexedPage {
  row: string;
  folded: SearchPage;
}

// The tab-separated fields of a row. Version 1 has the first two.
const [TEXT, RUNS, STYLES, BLOCKS, LINKS, COMPOUNDS] = [0, 1, 2, 3, 4, 5];

export function indexPage(content: PageContent & Partial<PageStructure>): IndexedPage {
  const { text, styles = [], blocks = [], links = [] } = content;
  const { anchors, ...folded } = foldPage(text, bodyOf(content));
  const fields = [
    JSON.stringify([text, anchors]),
    writeRuns(content),
    writeStyles(styles),
    writeBlocks(blocks),
    writeLinks(links),
  ];
  return { row: fields.join('\t'), folded: { ...folded, styles: [], blocks: [] } };
}

/** A page with its final blocks, and with what ranking needs, once the whole book is known. */
export function finishPage(
  { row, folded }: IndexedPage,
  page: Pick<StoredPage, 'text' | 'anchors' | 'styles' | 'blocks' | 'compounds'>,
  bodySize: number,
): IndexedPage {
  const { text, anchors, styles, blocks, compounds } = page;
  const fields = row.split('\t').slice(0, COMPOUNDS);
  if (fields.length > BLOCKS) fields[BLOCKS] = writeBlocks(blocks);
  if (fields.length > LINKS && compounds.length > 0) fields.push(JSON.stringify(compounds));
  const structure = foldStructure({ text, anchors, styles, blocks }, folded, bodySize);
  return { row: fields.join('\t'), folded: { ...folded, ...structure } };
}

/** A page's row. Snippets need only its text, so each other field is read on first use. */
export class StoredPage implements PageText, PageStructure {
  readonly text: string;
  readonly anchors: Anchors;
  readonly size: PageSize;
  private readonly fields: string[];
  private readonly read: { runs?: Run[]; styles?: Style[]; blocks?: Block[]; links?: Link[] } = {};

  constructor(row: string | undefined, size: PageSize) {
    this.fields = row?.split('\t') ?? [];
    const words = readJson(this.fields[TEXT], 'page');
    check(isList(words), 'page');
    const [text, anchors] = words;
    check(typeof text === 'string' && isIntegers(anchors), 'page');
    this.text = text;
    this.anchors = anchors;
    this.size = size;
  }

  get runs(): Run[] {
    return (this.read.runs ??= readRuns(this.fields[RUNS] ?? '', this.text));
  }

  get styles(): Style[] {
    return (this.read.styles ??= readStyles(this.fields[STYLES], this.text.length));
  }

  get blocks(): Block[] {
    return (this.read.blocks ??= readBlocks(this.fields[BLOCKS], this.text.length));
  }

  get compounds(): string[] {
    const compounds = readJson(this.fields[COMPOUNDS] ?? '[]', 'page');
    check(isList(compounds) && compounds.every((each) => typeof each === 'string'), 'page');
    return compounds;
  }

  get links(): Link[] {
    return (this.read.links ??= readLinks(this.fields[LINKS]));
  }
}

/** A page of an index that is being built, as a device will read it. */
export const readPage = ({ row }: IndexedPage, size: PageSize): StoredPage =>
  new StoredPage(row, size);
