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
export { QuestionTag } from './QuestionTag';
export { QuoteCard } from './QuoteCard';
export { anyIsOpen, selectReports, type Reports } from './reports';
export { selectOpenQuestions, selectTally } from './selectors';
export { StrandedComments } from './StrandedComments';
export { StrandedDraft } from './StrandedDraft';
export { Thread } from './Thread';
export { oneLine } from './threadRows';
export { UnsentNotice, useHasUnsentComments } from './UnsentNotice';
export { deleteComment } from './useCommentMenu';
