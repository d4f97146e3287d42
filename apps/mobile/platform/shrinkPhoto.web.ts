import { JPEG_QUALITY, shrunk, type Photo } from './photo';

export const discardOriginal = (uri: string): void => URL.revokeObjectURL(uri);

/** Not by expo-image-manipulator, whose full-size canvas is more than iOS Safari allows for a recent camera. */
export async function shrinkPhoto(original: string): Promise<Photo> {
  // An image element applies the EXIF orientation.
  const image = Object.assign(new Image(), { src: original });
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), shrunk(image));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no room for a canvas');
  // JPEG would turn what is transparent black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  // eslint-disable-next-line browsers/supported-features -- a hint, which Firefox ignores
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);

  const jpeg = await new Promise<Blob | null>((done) =>
    canvas.toBlob(done, 'image/jpeg', JPEG_QUALITY),
  );
  if (!jpeg) throw new Error('The photo could not be saved');
  const uri = URL.createObjectURL(jpeg);
  return {
    uri,
    bytes: async () => new Uint8Array(await jpeg.arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}
