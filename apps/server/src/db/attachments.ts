import { sql, type RawBuilder } from 'kysely';
import type { Row } from './schema';

export type Attaching = Pick<Row<'posts'>, 'materialIds' | 'quote'>;

/** The materials that a post attaches or quotes. */
export const attachedIds = ({ materialIds, quote }: Attaching): string[] =>
  quote ? [...materialIds, quote.materialId] : materialIds;

/** The posts that attach or quote a material. It searches the JSON as text, as both databases can. */
export const attaches = (materialId: string): RawBuilder<boolean> =>
  sql`cast("materialIds" as text) || coalesce(cast(quote as text), '') like ${`%${materialId}%`}`;
