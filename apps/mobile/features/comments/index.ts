export { ReplyDraftWatcher, startQuestion, writeAt } from './drafts';
export { StrandedDraft } from './StrandedDraft';
export { QuoteCard } from './QuoteCard';
export { selectOpenQuestions, selectTally } from './selectors';
export { StrandedComments } from './StrandedComments';
export { Thread } from './Thread';
export { UnsentNotice, useHasUnsentComments } from './UnsentNotice';
