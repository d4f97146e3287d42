export { identityKinds } from './identityColumns';
export {
  layOutSheet,
  type ColumnUse,
  type Layout,
  type LayoutOptions,
  type Proposal,
} from './layout';
export {
  chooseColumn,
  chooseStudents,
  noChoices,
  previewImport,
  type CellOutcome,
  type GradeFields,
  type ImportChoices,
  type ImportPreview,
  type Placement,
  type PreviewColumn,
  type PreviewRow,
} from './preview';
export { importLimits, UnreadableSheet, type Sheet } from './sheet';
export { findSheet, likelyMatches, matchesByOrder } from './shortcuts';
export { readPastedCells, readSheetFile } from './source';
export { placeBlock, type BlockPaste } from './block';
export { fold } from './words';
