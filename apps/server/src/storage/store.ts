import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Holds PDFs, indexes and pictures. A key is written once and never changes its content. */
export interface FileStore {
  /** Has `fill` write the file at a local path. Once this resolves, the file survives a crash. */
  create<Result>(key: string, fill: (path: string) => Promise<Result>): Promise<Result>;
  /** Lends `use` a local path to the file. */
  withPath<Result>(key: string, use: (path: string) => Promise<Result>): Promise<Result>;
  /** `null` if there is no such file. */
  read(key: string, range?: ByteRange): Promise<Readable | null>;
  /** Removes the file, or whatever an unfinished `create` left of it. */
  remove(key: string): Promise<void>;
}

/** A bucket in a school's own S3-compatible store. */
export interface S3Settings {
  endpoint: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
  region?: string;
}
