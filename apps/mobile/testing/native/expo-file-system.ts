// expo-file-system over a real temporary folder and real HTTP, with the library's error messages.
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

type Part = string | Entry;

interface UploadOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  httpMethod: string;
  fieldName: string;
  parameters: Record<string, string>;
  onProgress?: (progress: { bytesSent: number }) => void;
}

export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw' };
export const UploadType = { MULTIPART: 1 };

/** The space in the name is escaped in URIs, as some characters are on phones. */
const root = fs.mkdtempSync(path.join(os.tmpdir(), 'phone files-'));

const healthy = {
  freeBytes: 1e10,
  /** Runs before each write through a handle, and may throw. */
  onWrite() {},
};

/** The faults that a test can set. */
export const disk = { ...healthy };

afterEach(() => void Object.assign(disk, healthy));
afterAll(() => fs.rmSync(root, { recursive: true, force: true }));

const uplink = { free: Promise.resolve() };

/** Keeps uploads at their first byte, as a slow link does, until the result is called. */
export function stallUploads() {
  let resume = () => {};
  uplink.free = new Promise((resolve) => (resume = resolve));
  return resume;
}

function request(url: string, options: http.RequestOptions, body?: Buffer, onSent?: () => void) {
  return new Promise<http.IncomingMessage>((resolve, reject) => {
    http.request(url, options, resolve).on('error', reject).end(body, onSent);
  });
}

class Entry {
  path: string;

  constructor(...parts: Part[]) {
    const toPath = (part: string) => (part.startsWith('file:') ? fileURLToPath(part) : part);
    this.path = path.join(
      ...parts.map((part) => (part instanceof Entry ? part.path : toPath(part))),
    );
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create() {
    fs.mkdirSync(this.path, { recursive: true });
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isFile() ? File : Directory)(this, entry.name));
  }
}

export class File extends Entry {
  create({ intermediates = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  write(content: string | Uint8Array) {
    fs.writeFileSync(this.path, content);
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  async move(to: File) {
    fs.renameSync(this.path, to.path);
    this.path = to.path;
  }

  /** As on iOS, no mode creates the file. */
  open(mode: string) {
    const descriptor = fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+');
    return {
      offset: 0,
      readBytes(count: number) {
        const bytes = Buffer.alloc(count);
        const read = fs.readSync(descriptor, bytes, 0, count, this.offset);
        this.offset += read;
        return bytes.subarray(0, read);
      },
      writeBytes(bytes: Uint8Array) {
        disk.onWrite();
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  async upload(url: string, options: UploadOptions) {
    const boundary = 'a-phone-boundary';
    const part = (name: string) =>
      `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
    const fields = Object.entries(options.parameters).map(
      ([name, value]) => `${part(name)}\r\n\r\n${value}\r\n`,
    );
    const body = Buffer.concat([
      Buffer.from(`${fields.join('')}${part(options.fieldName)}; filename="${this.name}"\r\n\r\n`),
      fs.readFileSync(this.path),
      Buffer.from(`\r\n--${boundary}--\r\n`),
    ]);
    const type = { 'content-type': `multipart/form-data; boundary=${boundary}` };
    const { httpMethod: method, headers, signal } = options;
    await uplink.free;
    const reply = await request(
      url,
      { method, signal, headers: { ...headers, ...type } },
      body,
      () => options.onProgress?.({ bytesSent: body.length }),
    );
    return { status: reply.statusCode, body: Buffer.concat(await reply.toArray()).toString() };
  }
}

export const Paths = {
  document: new Directory(root, 'documents'),
  cache: new Directory(root, 'cache'),
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};

Paths.document.create();
Paths.cache.create();
