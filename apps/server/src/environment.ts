import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { defaultSettings as defaults, type Settings } from './settings';

const LOG_LEVELS = ['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'];
const MIN_SECRET_LENGTH = 32;
const S3_NEEDS = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

/** An `@` after the host means that a password was cut short, and its rest would be looked up. */
const DATABASE_ADDRESS = /^(:memory:|postgres(ql)?:\/\/[^/?#]*(\/[^?#@]*)?(\?[^#]*)?)$/i;

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const isProxy = (text: string): boolean => proxy.safeParse(text).success && !text.endsWith('/0');
const isFolder = (path: string): boolean => existsSync(path) && statSync(path).isDirectory();

/** Every setting, for parsing and for `--help`. A message follows its variable's name. */
const variables = {
  HOST: z.string().default(defaults.host).describe('The address to listen on'),
  PORT: z
    .string()
    .refine((text) => /^\d+$/.test(text) && Number(text) < 2 ** 16, 'must be from 0 to 65535')
    .transform(Number)
    .default(defaults.port)
    .describe('The port to listen on'),
  DATA_DIR: z
    .string()
    .default(defaults.dataDir)
    .describe('The folder for the SQLite database and the books'),
  DATABASE_URL: z
    .string()
    .regex(
      DATABASE_ADDRESS,
      'must look like postgres://user:password@host/database, with any / ? # in the password percent-encoded',
    )
    .optional()
    .describe('A PostgreSQL address to use in place of SQLite, or :memory: for a trial'),
  TEACHER_CODE: z
    .string()
    .optional()
    .describe('What signing up as a teacher requires. Without it, one is made and printed'),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((entry) => isProxy(entry.trim())),
      'must list the addresses or ranges of your proxies, such as 127.0.0.1,10.0.0.0/8',
    )
    .default(defaults.trustProxy)
    .describe('Addresses or ranges, comma-separated, whose X-Forwarded headers are believed'),
  TOKEN_SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`)
    .optional()
    .describe('Signs access tokens. Without it, one is made and kept with the books'),
  OCR_DIR: z
    .string()
    .refine(isFolder, 'must be a folder that exists')
    .optional()
    .describe('A folder of *.traineddata files, to read scans that are not in English'),
  WEB_DIR: z
    .string()
    .refine((folder) => existsSync(join(folder, 'index.html')), 'must be a folder with index.html')
    .optional()
    .describe('Another build of the web app to serve'),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .refine((level) => LOG_LEVELS.includes(level), `must be one of ${LOG_LEVELS.join(', ')}`)
    .default(defaults.logLevel)
    .describe('How much to log. With info, every request'),
  S3_ENDPOINT: z
    .url({ protocol: /^https?$/, error: 'must look like https://host:port' })
    .optional()
    .describe('An S3-compatible store for the books, in place of DATA_DIR'),
  S3_BUCKET: z.string().optional().describe('Its bucket, which holds this school alone'),
  S3_ACCESS_KEY_ID: z.string().optional().describe('Its access key'),
  S3_SECRET_ACCESS_KEY: z.string().optional().describe('Its secret key'),
  S3_REGION: z.string().optional().describe('Its region, if it has one'),
};

/** Each variable's name, and what it means. */
export function describeVariables(): [string, string][] {
  return Object.entries(variables).map(([name, schema]) => {
    const fallback = schema.parse(undefined);
    return [name, `${schema.description}${fallback === undefined ? '' : ` (${fallback})`}`];
  });
}

type Variables = z.output<z.ZodObject<typeof variables>>;

function s3From(given: Variables): Settings['s3'] {
  const [endpoint, bucket, accessKeyId, secretAccessKey] = S3_NEEDS.map((name) => given[name]);
  if (endpoint && bucket && accessKeyId && secretAccessKey) {
    return { endpoint, bucket, accessKeyId, secretAccessKey, region: given.S3_REGION };
  }
  const missing = S3_NEEDS.filter((name) => !given[name]);
  if (missing.length === S3_NEEDS.length) return undefined;
  throw new Error(`An S3 store also needs ${missing.join(', ')}.`);
}

/** An empty variable counts as unset. A wrong one is named without its value, which may be secret. */
export function settingsFrom(env: NodeJS.ProcessEnv): Settings {
  const typed = Object.keys(variables).map((name) => [name, env[name]?.trim() || undefined]);
  const { data: given, error } = z.object(variables).safeParse(Object.fromEntries(typed));
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join(' '),
    );
  }
  return {
    ...defaults,
    host: given.HOST,
    port: given.PORT,
    dataDir: given.DATA_DIR,
    databaseUrl: given.DATABASE_URL,
    teacherCode: given.TEACHER_CODE,
    trustProxy: given.TRUST_PROXY,
    tokenSecret: given.TOKEN_SECRET,
    ocrDir: given.OCR_DIR,
    webDir: given.WEB_DIR ?? defaults.webDir,
    logLevel: given.LOG_LEVEL,
    s3: s3From(given),
  };
}
