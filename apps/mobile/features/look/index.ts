export { LookChoices } from './LookChoices';
export { PreferredLook } from './PreferredLook';
