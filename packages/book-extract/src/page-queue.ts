/**
 * Hands out a book's pages so that each worker reads on from its last one. Neighbouring pages share
 * fonts and glyphs, and loading those is most of PDFium's work.
 */
export class PageQueue {
  /** For each worker, the indexes that it has still to read. */
  private readonly stretches: number[][];

  constructor(pageCount: number) {
    this.stretches = [Array.from({ length: pageCount }, (_none, index) => index)];
  }

  /** One worker's pages. When it runs out, it takes half of the longest stretch that is left. */
  *share(): Generator<number> {
    const own: number[] = [];
    this.stretches.push(own);
    for (;;) {
      if (own.length === 0) {
        const longest = this.stretches.reduce((a, b) => (b.length > a.length ? b : a));
        own.push(...longest.splice(longest.length >> 1));
      }
      const next = own.shift();
      if (next === undefined) return;
      yield next;
    }
  }
}
