export { ComposeScreen } from './ComposeScreen';
export { copiesOf } from './publish';
export { draftQuote, forgetIfPosted, postDrafts, postEdits } from './drafts';
export { EditPostScreen } from './EditPostScreen';
