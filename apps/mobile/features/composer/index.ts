export { ComposeScreen } from './ComposeScreen';
export { groupsWithCopies } from './copies';
export { draftQuote, postDrafts } from './drafts';
export { EditPostScreen } from './EditPostScreen';
