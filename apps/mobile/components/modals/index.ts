export { closeModals } from './closeModals';
export { confirm, ConfirmHost, type Question } from './confirm';
export { Dialog } from './Dialog';
export {
  confirmDiscard,
  discardQuestion,
  mayReload,
  useLeaveGuard,
  type Obstacle,
} from './leaving';
export { showMenu, type MenuAction } from './menu';
