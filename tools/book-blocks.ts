import { blockText, type Book } from '@textbook/book-text';

/** A line of `book blocks`: what the text view makes of one page. */
export async function blocksOn(book: Book, position: string): Promise<object> {
  const page = await book.page(Number(position));
  const blocks = page.blocks.map((block) => ({
    kind: block.kind,
    text: block.kind === 'picture' ? '' : blockText(page, block),
    rect: block.rect,
  }));
  return { page: Number(position), blocks };
}
