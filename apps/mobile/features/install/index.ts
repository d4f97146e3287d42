/** The web app on a home screen: how to put it there, and how a new release reaches it. */
export { InstallCompanion } from './InstallCompanion';
export { InstallHint, InstallSettings } from './InstallHint';
export { UpdateBanner } from './UpdateBanner';
