export { materials, ownMaterial, readMaterials, visibleMaterial } from './collection';
export { libraryHandlers } from './handlers';
export { keepShares, share, sharedGroupIds, unshare, unshareUnlessKept } from './shares';
