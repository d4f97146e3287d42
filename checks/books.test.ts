import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';

const folder = process.env.BOOKS_DIR;
if (!folder) throw new Error('Set BOOKS_DIR to a folder of PDFs with a searches.json');

const cases = JSON.parse(readFileSync(join(folder, 'searches.json'), 'utf8'));

async function searchCommand(book, queries) {
  const args = ['run', '-s', 'book', '--', 'search', join(folder, book), ...queries];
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
    answers = await searchCommand(
      book,
      searches.map(({ query }) => query),
    );
  });

  test.each(searches)('$query: $why', ({ query, pages, mayAlso = [], at }) => {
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
  await expect(searchCommand('password-user.pdf', ['lorem'])).rejects.toMatchObject({
    code: 1,
    stderr: 'The PDF needs a password\n',
  });
});
