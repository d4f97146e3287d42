import { openBook, type Book } from '@textbook/book-text';
import type { Account } from '@/data';

/** Few enough that other queries get their turn while a long book is stored. */
const ROWS_PER_INSERT = 50;

/** The indexes of one account's books, by name. */
export interface IndexRows {
  list(): Promise<string[]>;
  write(name: string, rows: string[]): Promise<void>;
  open(name: string): Promise<Book>;
  remove(name: string): Promise<void>;
}

export function openIndexRows({ database, key }: Account): IndexRows {
  return {
    async list() {
      const sql = 'select distinct book from book_rows where account = ?';
      return (await database.all<{ book: string }>(sql, key)).map(({ book }) => book);
    },

    async write(name, rows) {
      for (let first = 0; first < rows.length; first += ROWS_PER_INSERT) {
        const batch = rows.slice(first, first + ROWS_PER_INSERT);
        await database.run(
          `insert into book_rows values ${batch.map(() => '(?, ?, ?, ?)').join()}`,
          ...batch.flatMap((row, at) => [key, name, first + at, row]),
        );
      }
    },

    open: (name) =>
      openBook(async (positions) => {
        const found = await database.all<{ position: number; row: string }>(
          `select position, row from book_rows
           where account = ? and book = ? and position in (select value from json_each(?))`,
          key,
          name,
          JSON.stringify(positions),
        );
        const rows = new Map(found.map(({ position, row }) => [position, row]));
        return positions.map((position) => rows.get(position));
      }),

    remove: (name) =>
      database.run('delete from book_rows where account = ? and book = ?', key, name),
  };
}
