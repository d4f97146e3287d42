/** Homework: posts with a due date, the lists of them over all classes, and members' ticks. */
export { hasDueDate } from './agenda';
export { describeDue } from './describeDue';
export { DueScreen } from './DueScreen';
export { DueTile } from './HomeworkRow';
export { MemberCard } from './MemberCard';
export { TeacherCard } from './TeacherCard';

declare module '@/components/navigation' {
  interface Routes {
    Due: undefined;
  }
}
