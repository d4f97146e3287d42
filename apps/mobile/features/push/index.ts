export { defineBackgroundCatchUp } from './background';
export { NotificationSettings, PermissionInvitation } from './NotificationSettings';
export { PushCompanion } from './PushCompanion';
