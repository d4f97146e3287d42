export { ComposeScreen } from './ComposeScreen';
export { countCopies } from './copies';
export { draftQuote, postDrafts } from './drafts';
export { EditPostScreen } from './EditPostScreen';
