import { execFile } from 'node:child_process';
import { readFileSync, realpathSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';

const { BOOKS_DIR: books, TEXTBOOKS_DIR: textbooks } = process.env;
if (!books || !textbooks) {
  throw new Error('Set BOOKS_DIR and TEXTBOOKS_DIR to folders of PDFs with a searches.json');
}

const cases = [books, textbooks].flatMap((folder) =>
  JSON.parse(readFileSync(join(folder, 'searches.json'), 'utf8')).map((search) => ({
    ...search,
    book: realpathSync(join(folder, search.book)),
  })),
);

async function bookCommand(command, book, rest) {
  const args = ['run', '-s', 'book', '--', command, book, ...rest];
  const { stdout } = await promisify(execFile)('npm', args, { maxBuffer: 2 ** 26 });
  return stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

describe.each([...new Set(cases.map(({ book }) => book))])('%s', (book) => {
  const searches = cases.filter((search) => search.book === book);
  let answers;
  beforeAll(async () => {
    answers = await bookCommand(
      'search',
      book,
      searches.map(({ query }) => query),
    );
  });

  test.each(searches)('$query', ({ query, pages, mayAlso = [], at }) => {
    const { hits } = answers.find((answer) => answer.query === query);
    const found = new Set(hits.map(({ page }) => page));
    expect([...found].filter((page) => !mayAlso.includes(page))).toEqual(pages);
    expect(hits.filter(({ rects }) => rects.length === 0)).toEqual([]);
    if (!at) return;
    const [page, x, y] = at;
    const rects = hits.filter((hit) => hit.page === page).flatMap((hit) => hit.rects);
    expect(rects.some((r) => r.x <= x && x <= r.x + r.w && r.y <= y && y <= r.y + r.h)).toBe(true);
  });
});

test('a locked book is refused with the cause', async () => {
  await expect(
    bookCommand('search', join(books, 'password-user.pdf'), ['lorem']),
  ).rejects.toMatchObject({
    code: 1,
    stderr: 'The PDF needs a password\n',
  });
});

test('a page that cannot be loaded costs the book only that page', async () => {
  const pages = await bookCommand('blocks', join(textbooks, 'broken-page.pdf'), ['1', '2', '3']);
  expect(pages.map(({ blocks }) => blocks.length > 0)).toEqual([true, false, true]);
});

test('a scanned page comes out in its blocks', async () => {
  const [{ blocks }] = await bookCommand('blocks', join(books, 'scanned-biology.pdf'), ['2']);
  const kinds = ['margin', 'picture', 'caption', 'picture', 'caption', 'paragraph', 'heading'];
  expect(blocks.slice(0, kinds.length).map(({ kind }) => kind)).toEqual(kinds);
  expect(blocks[5].text).toMatch(/^The main source of light .* in a vacuum\.$/);
});
