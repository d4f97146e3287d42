export { ComposeScreen } from './ComposeScreen';
export { groupsWithCopies } from './copies';
export { draftQuote, forgetIfPosted, postDrafts, postEdits } from './drafts';
export { EditPostScreen } from './EditPostScreen';
