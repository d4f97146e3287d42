export { closeModals } from './closeModals';
export { confirm, ConfirmHost, type Question } from './confirm';
export { Dialog } from './Dialog';
export { confirmDiscard, discardQuestion, useLeaveGuard, type Obstacle } from './leaving';
export { MenuHost, showMenu, type MenuAction } from './menu';
export { Sheet } from './Sheet';
