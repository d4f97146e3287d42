export { libraryHandlers } from './handlers';
export { ownMaterial, readMaterials, visibleMaterial } from './materialViews';
export { announceMaterial, share, sharedGroupIds, unshare } from './shares';
