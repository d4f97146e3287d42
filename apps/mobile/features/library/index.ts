export { LibraryScreen } from './LibraryScreen';
export { useSubjectColors } from './useSubjectColors';
