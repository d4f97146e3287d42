export { CommentText } from './CommentText';
export {
  markCommentsRead,
  selectDiscussions,
  selectUnreadComments,
  selectUserId,
  selectWholeGroups,
  type Discussion,
} from './discussions';
export { ReplyDraftWatcher, startQuestion, writeAt } from './drafts';
export type { Question } from './questions';
export { QuestionSheet } from './QuestionSheet';
export { QuestionTag } from './QuestionTag';
export { QuoteCard } from './QuoteCard';
export { anyIsOpen, selectReports, type Reports } from './reports';
export {
  selectAskingGroupIds,
  selectOpenQuestions,
  selectQuestions,
  selectTally,
} from './selectors';
export { StrandedComments } from './StrandedComments';
export { StrandedDraft } from './StrandedDraft';
export { Thread } from './Thread';
export { oneLine } from './threadRows';
export { UnsentNotice, useHasUnsentComments } from './UnsentNotice';
export { deleteComment } from './useCommentMenu';
