import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, shrunk, type Photo } from './photo';

function deleteIfThere(file: File): void {
  if (file.exists) file.delete();
}

/** Deletes the picker's copy, which still has its location. */
export const discardOriginal = (uri: string): void => deleteIfThere(new File(uri));

export async function shrinkPhoto(uri: string): Promise<Photo> {
  // A bitmap is some 50 MB of native memory, which the garbage collector is in no hurry to free.
  const held: { release(): void }[] = [];
  function hold<Native extends { release(): void }>(native: Native): Native {
    held.push(native);
    return native;
  }
  try {
    const context = hold(ImageManipulator.manipulate(uri));
    // Both platforms apply the EXIF orientation as they load, so this is the upright size.
    const upright = hold(await context.renderAsync());
    const small = hold(await context.resize(shrunk(upright)).renderAsync());
    const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const file = new File(saved.uri);
    return { uri: saved.uri, bytes: () => file.bytes(), release: () => deleteIfThere(file) };
  } finally {
    for (const native of held) native.release();
  }
}
