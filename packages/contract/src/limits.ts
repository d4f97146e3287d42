/** Longest texts, in characters as `countCharacters` counts them. */
export const maxLength = {
  email: 254,
  password: 200,
  displayName: 60,
  groupName: 80,
  subject: 40,
  term: 40,
  materialTitle: 120,
  note: 2000,
  passage: 2000,
  pageLabel: 40,
  post: 4000,
  postTitle: 120,
  comment: 1000,
  message: 4000,
  room: 30,
  assessmentTitle: 120,
  gradeComment: 300,
  categoryName: 40,
  gradeLabel: 16,
  termComment: 1000,
  studentNumber: 30,
  schoolName: 120,
  supportRequest: 4000,
  search: 100,
} as const;

export const minLength = { password: 8, search: 2 } as const;

/** Longest lists in one request. */
export const maxCount = {
  targetGroups: 100,
  attachments: 20,
  gradeBatch: 100,
  photos: 20,
  copiedMaterials: 5000,
  rects: 200,
  categories: 12,
  scaleSteps: 30,
  markMessages: 50,
  readSpans: 100,
  syncBatch: 100,
  accountsOnDevice: 1000,
} as const;

export const maxUploadBytes = 200 * 1024 * 1024;
export const maxScoreLimit = 100_000;
export const maxWeight = 1000;
export const joinCodeLength = 6;
