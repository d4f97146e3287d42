import type { Migration } from 'kysely';
import * as firstRelease from './001-first-release';

/** Run in the order of their names. A released migration never changes: add the next one. */
export const migrations: Record<string, Migration> = { '001-first-release': firstRelease };
