import { withdrawQuestion } from './confirm';
import { closeMenu } from './menu';

/** Clears the way for a screen that opens from outside the app. A question counts as declined. */
export function closeModals(): void {
  withdrawQuestion();
  closeMenu();
}
