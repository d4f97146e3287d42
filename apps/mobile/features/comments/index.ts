export { DraftKeeper } from './DraftKeeper';
export { startQuestion, writeAt } from './drafts';
export { KeptDraft } from './KeptDraft';
export { QuoteCard } from './QuoteCard';
export { selectOpenQuestions, selectTally } from './selectors';
export { StrandedComments } from './StrandedComments';
export { Thread } from './Thread';
export { UnsentNotice } from './UnsentNotice';
