export interface ReaderParams {
  materialId: string;
  /** Without one, the book opens where it was left. */
  page?: number;
  /** The post or comment whose quoted passage is to be marked. */
  postId?: string;
  commentId?: string;
  /** One of the user's notes on `page`, to be shown. */
  noteId?: string;
  /** A search to show, and which hit of which list, from 0. Without a hit, the results open. */
  query?: string;
  wholeWord?: boolean;
  list?: 'best' | 'exact' | 'near';
  hit?: number;
}

export const leadsSomewhere = ({ page, query }: ReaderParams): boolean =>
  page !== undefined || query !== undefined;

declare module '@/components/navigation' {
  interface Routes {
    Reader: ReaderParams;
  }
}
