export { PreferredLook } from './PreferredLook';
export { SettingsScreen } from './SettingsScreen';
