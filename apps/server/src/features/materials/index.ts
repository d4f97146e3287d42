import { downloadFile, downloadIndex, downloadPicture } from './downloads';
import { deleteMaterial, updateMaterial } from './edits';
import { replaceMaterialFile, uploadMaterial } from './uploads';

export { deleteMaterialsOf } from './edits';
export { materialJobs } from './indexing';
export { filesOf } from './storedFiles';

export const materialHandlers = {
  uploadMaterial,
  replaceMaterialFile,
  updateMaterial,
  deleteMaterial,
  downloadFile,
  downloadIndex,
  downloadPicture,
};
