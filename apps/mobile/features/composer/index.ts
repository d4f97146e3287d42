export { ComposeScreen } from './ComposeScreen';
export { copiesOf } from './publish';
export { draftQuote, draftReuse, forgetIfPosted, postDrafts, postEdits } from './drafts';
export { EditPostScreen } from './EditPostScreen';
