/** The user's highlights and notes, to revise from and to share, with their book or without it. */
export { colorOf, markColors } from './colors';
export { contentsOf, useKnownContents } from './contents';
export { NoteBrowser } from './NoteBrowser';
export { NotesCard } from './NotesCard';
export { BookDetailsRecorder } from './BookDetailsRecorder';
export { NotesScreen } from './NotesScreen';
export { useNotedBooks, type NotedBook } from './useNotedBooks';

declare module '@/components/navigation' {
  interface Routes {
    /** With a `noteId`, the list opens at that note. */
    BookNotes: { materialId: string; noteId?: string };
  }
}
