/** What a teacher does with a material: upload, edit, replace and delete it. */
export { deleteMaterial } from './deleteMaterial';
export { EditScreen } from './EditScreen';
export { ReplaceDialog } from './ReplaceDialog';
export { UploadPdfButton } from './UploadPdfButton';
export { UploadScreen } from './UploadScreen';

declare module '@/components/navigation' {
  interface Routes {
    /** With a group, that group is already chosen. */
    UploadMaterial: { groupId?: string } | undefined;
    EditMaterial: { materialId: string };
  }
}
