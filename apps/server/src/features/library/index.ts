export {
  materials,
  ownMaterial,
  readMaterials,
  usableMaterial,
  viewMaterials,
  visibleMaterial,
} from './collection';
export { libraryHandlers } from './handlers';
export { materialIdsOf, passOn } from './ownership';
export { keepShares, share, sharedGroupIds, unshare, unshareUnlessKept } from './shares';
