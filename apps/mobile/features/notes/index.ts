/** The user's notes in books that are not on the device, where the reader cannot show them. */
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
