import { fileURLToPath } from 'node:url';
import type { S3Settings } from './storage/store';

const MIB = 1024 ** 2;
const GIB = 1024 ** 3;

/** Set well above what a school brings. Past one comes a quick refusal that names it. */
const defaultLimits = {
  requestsPerUserPerMinute: 6_000,
  signInsPerUser: 50,
  socketsPerUser: 50,
  groupsPerUser: 500,
  membersPerGroup: 2_000,
  postsPerGroup: 50_000,
  commentsPerPost: 10_000,
  commentsPerAuthorOnPost: 1_000,
  /** A pupil's comments and messages together. The two allow at most 90 in any one minute. */
  sendsInBurst: 60,
  sendsPerMinute: 30,
  assessmentsPerGroup: 1_000,
  materialsPerTeacher: 5_000,
  storageBytesPerTeacher: 20 * GIB,
  /** For each personal collection, such as annotations. */
  personalRecordsPerUser: 100_000,
  personalBytesPerUser: 50 * MIB,
};
export type Limits = typeof defaultLimits;

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  /** A PostgreSQL address, or `:memory:`. Without it, SQLite keeps a file in `dataDir`. */
  databaseUrl?: string;
  /** Where books are kept. Without it, in `dataDir`. */
  s3?: S3Settings;
  /** Signs tokens. Without it, one is generated and kept with the books. */
  tokenSecret?: string;
  /** What signing up as a teacher requires. Without it, the school's own generated code. */
  teacherCode?: string;
  /** Addresses or ranges, comma-separated, whose `X-Forwarded-*` headers are believed. */
  trustProxy: string;
  /** A folder of further Tesseract languages. */
  ocrDir?: string;
  /** The web app's build. */
  webDir: string;
  logLevel: string;
  accessTokenSeconds: number;
  limits: Limits;
}

export const defaultSettings: Settings = {
  host: '127.0.0.1',
  port: 4000,
  dataDir: '.data',
  webDir: fileURLToPath(new URL('../../mobile/dist', import.meta.url)),
  trustProxy: '127.0.0.0/8,::1',
  logLevel: 'warn',
  accessTokenSeconds: 15 * 60,
  limits: defaultLimits,
};
