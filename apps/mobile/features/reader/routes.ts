export interface ReaderParams {
  materialId: string;
  /** Without one, the book opens where it was left. */
  page?: number;
  /** The post or comment whose quoted passage is to be marked. */
  postId?: string;
  commentId?: string;
  /** A search to show, and which of its hits, from 0. Without a hit, the list opens. */
  query?: string;
  wholeWord?: boolean;
  hit?: number;
}

declare module '@/components/navigation' {
  interface Routes {
    Reader: ReaderParams;
  }
}
