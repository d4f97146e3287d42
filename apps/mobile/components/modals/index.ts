export { closeModals } from './closeModals';
export { confirm, ConfirmHost } from './confirm';
export { Dialog } from './Dialog';
export { confirmDiscard, useDiscardGuard } from './discard';
export { MenuHost, showMenu, type MenuAction } from './menu';
export { Sheet } from './Sheet';
