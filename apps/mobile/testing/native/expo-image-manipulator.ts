// Real pixels. As on phones, loading applies the orientation, and saving writes no metadata.
import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { decode, encode } from 'jpeg-js';
import { isSideways } from '../../../../tools/testing/photos';

export const SaveFormat = { JPEG: 'jpeg' };

/** The native objects that have not been released. */
export const unreleased = new Set<object>();

type Bitmap = { width: number; height: number; data: Uint8Array };

function drawn(from: Bitmap, width: number, height: number, source: (x, y) => number[]): Bitmap {
  const pixels = new Uint32Array(new Uint8Array(from.data).buffer);
  const data = new Uint32Array(width * height);
  for (let at = 0; at < data.length; at++) {
    const [x, y] = source(at % width, Math.floor(at / width)).map(Math.floor);
    data[at] = pixels[y * from.width + x];
  }
  return { width, height, data: new Uint8Array(data.buffer) };
}

async function load(uri: string) {
  const bytes = await new File(uri).bytes();
  const image = decode(bytes, { useTArray: true });
  if (!isSideways(bytes)) return image;
  return drawn(image, image.height, image.width, (x, y) => [y, image.height - 1 - x]);
}

function shared<Methods extends object>(methods: Methods) {
  const native = { ...methods, release: () => void unreleased.delete(native) };
  unreleased.add(native);
  return native;
}

const imageRef = (bitmap: Bitmap) =>
  shared({
    width: bitmap.width,
    height: bitmap.height,
    async saveAsync({ compress = 1 }) {
      const folder = new Directory(Paths.cache, 'ImageManipulator');
      folder.create({ idempotent: true });
      const file = new File(folder, `${randomUUID()}.jpg`);
      const { width, height, data } = bitmap;
      file.write(encode({ width, height, data }, compress * 100).data);
      return { uri: file.uri, width, height };
    },
  });

export const ImageManipulator = {
  /** A file that is no image fails only when it is rendered. */
  manipulate(uri: string) {
    let task: Promise<Bitmap> = load(uri);
    task.catch(() => undefined);
    const context = shared({
      resize({ width, height }) {
        task = task.then((from) =>
          drawn(from, width, height, (x, y) => [
            (x * from.width) / width,
            (y * from.height) / height,
          ]),
        );
        return context;
      },
      renderAsync: async () => imageRef(await task),
    });
    return context;
  },
};
