export { materials, ownMaterial, readMaterials, visibleMaterial } from './collection';
export { libraryHandlers } from './handlers';
export { share, sharedGroupIds, unshare } from './shares';
