import { addComment, deleteComment } from './comments';
import { createPost } from './createPost';
import { deletePost, updatePost } from './editPost';
import { endorseReply, setQuestionState } from './questions';
import { getPostReaders, listComments, listPosts } from './reading';

export { anonymiseComments, eraseDeletedComments } from './erasure';
export { postMaterial } from './createPost';
export { readCommentChanges, readPostChanges } from './reading';
export { publishDuePosts } from './publishing';

export const wallHandlers = {
  listPosts,
  createPost,
  updatePost,
  deletePost,
  getPostReaders,
  listComments,
  addComment,
  setQuestionState,
  endorseReply,
  deleteComment,
};
