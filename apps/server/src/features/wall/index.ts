import { addComment, deleteComment, deleteMemberComments } from './comments';
import { ticks } from './completions';
import { createPost } from './createPost';
import { deletePost, updatePost } from './editPost';
import { endorseReply, setQuestionState } from './questions';
import { getPost, getPostReaders, listComments, listPosts } from './reading';
import { closeReports, reportComment } from './reports';

export { comments, posts } from './collections';
export { anonymiseComments, eraseDeletedComments } from './erasure';
export { completions, eraseCompletions } from './completions';
export { postMaterial } from './createPost';
export {
  detachFromScheduledPosts,
  renameAutomaticPosts,
  withdrawAutomaticPosts,
} from './materialPosts';
export { publishDuePosts } from './publishing';
export { anonymiseReports, eraseClosedReports, reports } from './reports';

export const wallHandlers = {
  listPosts,
  getPost,
  createPost,
  updatePost,
  deletePost,
  getPostReaders,
  ticks,
  listComments,
  addComment,
  setQuestionState,
  endorseReply,
  deleteComment,
  deleteMemberComments,
  reportComment,
  closeReports,
};
