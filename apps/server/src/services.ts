import type { Extractor } from '@textbook/book-extract';
import type { Db } from './db/schema';
import type { Writer } from './db/writer';
import type { JobQueue } from './jobs/queue';
import type { Settings } from './settings';
import type { FileStore } from './storage/store';
import type { TokenSigner } from './tokens';

/** What the features work with. */
export interface Services {
  settings: Settings;
  /** For reads. Inside `transact`, use the write's own `db`. */
  db: Db;
  transact: Writer;
  files: FileStore;
  jobs: JobQueue;
  extractor: Extractor;
  signer: TokenSigner;
}
