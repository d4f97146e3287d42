import { addComment, deleteComment } from './comments';
import { createPost } from './createPost';
import { deletePost, updatePost } from './editPost';
import { endorseReply, setQuestionState } from './questions';
import { getPost, getPostReaders, listComments, listPosts } from './reading';

export { comments, posts } from './collections';
export { anonymiseComments, eraseDeletedComments } from './erasure';
export { postMaterial } from './createPost';
export { renameAutomaticPosts, withdrawAutomaticPosts } from './materialPosts';
export { publishDuePosts } from './publishing';

export const wallHandlers = {
  listPosts,
  getPost,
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
