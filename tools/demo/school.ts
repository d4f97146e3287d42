import type { Classes } from './groups';
import type { Materials } from './materials';
import type { People } from './people';

/** What is seeded first, for the rest to refer to. */
export type School = People & Classes & Materials;
