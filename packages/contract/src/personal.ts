import { z } from 'zod';
import { fieldTimes } from './edits';
import {
  id,
  instant,
  line,
  optionalLine,
  optionalText,
  pageNumber,
  rects,
  replicated,
} from './fields';
import { maxCount, maxLength } from './limits';
import { problem } from './problems';
import { defineRoutes, list } from './route';

// Records that only their user sees and edits, offline too. See `mergeEdit`.

const edit = { id, updatedAt: instant, fieldTimes, deleted: z.boolean().default(false) };
const stored = { userId: id, ...replicated };

export const highlightColors = ['yellow', 'green', 'blue', 'pink', 'orange'] as const;
export type HighlightColor = (typeof highlightColors)[number];

export const noteDetails = z.object({ text: optionalText(maxLength.note) });

const annotationEdit = z.object({
  ...edit,
  materialId: id,
  page: pageNumber,
  kind: z.enum(['highlight', 'underline', 'note', 'bookmark']),
  color: z.enum(highlightColors).nullable().default(null),
  rects: rects.default([]),
  /** What the user wrote. */
  text: optionalText(maxLength.note).nullable().default(null),
  /** The book's words under the mark. See also `pageWordsOf`. */
  passage: optionalText(maxLength.passage).nullable().default(null),
});
export const annotation = annotationEdit.extend({
  text: z.string().nullable().default(null),
  passage: z.string().nullable().default(null),
  ...stored,
});
export type Annotation = z.infer<typeof annotation>;

/** Begins the passage of a mark on a whole page, which is no quote, but words to know that page by. */
export const PAGE_WORDS_SIGN = '¶ ';

export function pageWordsOf(mark: Partial<Pick<Annotation, 'rects' | 'passage'>>): string | null {
  const { rects, passage } = mark;
  if (rects?.length || !passage?.startsWith(PAGE_WORDS_SIGN)) return null;
  return passage.slice(PAGE_WORDS_SIGN.length);
}

export const quoteOf: typeof pageWordsOf = (mark) =>
  pageWordsOf(mark) ? null : (mark.passage ?? null);

const clockTime = z.string(problem('time')).regex(/^([01]\d|2[0-3]):[0-5]\d$/, problem('time'));

export const slotDetails = z
  .object({
    weekday: z.int().min(1).max(7),
    start: clockTime,
    end: clockTime,
    subject: line(maxLength.subject),
    room: optionalLine(maxLength.room).default(''),
    groupId: id.nullable().default(null),
  })
  .refine(({ start, end }) => end > start, { path: ['end'], error: problem('endBeforeStart') });
const slotEdit = slotDetails.safeExtend(edit);

export const subjectDetails = z.object({
  name: line(maxLength.subject),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
});
const subjectEdit = subjectDetails.extend(edit);

// A tombstone's texts are empty, which the rules for typed input would refuse.
export const slot = z.object({
  ...slotEdit.shape,
  subject: z.string(),
  room: z.string(),
  ...stored,
});
export type Slot = z.infer<typeof slot>;
export const subject = subjectEdit.extend({ name: z.string(), ...stored });
export type Subject = z.infer<typeof subject>;

/** The subject that the user moved a material to. Its `id` is the material's. */
const placementEdit = z.object({ ...edit, subjectId: id.nullable() });
export const placement = placementEdit.extend(stored);
export type Placement = z.infer<typeof placement>;

/** That the user has seen a post. Its `id` is the post's. */
const postViewEdit = z.object(edit);
export const postView = postViewEdit.extend(stored);

/** That the user has done a piece of homework. Its `id` is the post's. */
const tickEdit = z.object(edit);
export const tick = tickEdit.extend(stored);
export type Tick = z.infer<typeof tick>;

/**
 * What the user has read, as spans of stamps. Under a post's id those are its comments'
 * `createdStamp`s, and under a group's its members' `joinedStamp`s. Edits only add to it.
 */
const readMarkEdit = z.object({
  ...edit,
  spans: z
    .array(z.tuple([instant, instant]))
    .max(maxCount.readSpans, problem('tooMany', maxCount.readSpans)),
});
export const readMark = readMarkEdit.extend(stored);

interface SyncRoute<Name, Edit extends z.ZodType, Stored extends z.ZodType> {
  method: 'POST';
  path: `/sync/${string}`;
  summary: string;
  body: z.ZodObject<{ changes: z.ZodArray<Edit>; since: z.ZodOptional<typeof instant> }>;
  reply: ReturnType<typeof list<Stored>>;
  collection: Name;
}

function syncRoute<const Name extends string, Edit extends z.ZodType, Stored extends z.ZodType>(
  name: Name,
  edited: Edit,
  record: Stored,
): SyncRoute<Name, Edit, Stored> {
  return {
    method: 'POST',
    path: `/sync/${name}`,
    summary: `Save ${name}; gives each record as it then stands, and all that changed after \`since\``,
    body: z.object({
      changes: z.array(edited).max(maxCount.syncBatch, problem('tooMany', maxCount.syncBatch)),
      since: instant.optional(),
    }),
    reply: list(record),
    collection: name,
  };
}

/** Named after their collections. */
export const personalRoutes = defineRoutes({
  annotations: syncRoute('annotations', annotationEdit, annotation),
  slots: syncRoute('slots', slotEdit, slot),
  subjects: syncRoute('subjects', subjectEdit, subject),
  placements: syncRoute('placements', placementEdit, placement),
  ticks: syncRoute('ticks', tickEdit, tick),
  postViews: syncRoute('postViews', postViewEdit, postView),
  readMarks: syncRoute('readMarks', readMarkEdit, readMark),
});

export type PersonalCollection = keyof typeof personalRoutes;
