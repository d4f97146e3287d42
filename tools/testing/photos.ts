/** Stands in a photo's GPS data, to be looked for in what is made from it. */
export const LOCATION = 'Calle Mayor 12, Madrid';

const entry = (tag: string, type: number, count: number, value: string) =>
  `${tag}000${type}${count.toString(16).padStart(8, '0')}${value}`;

/** Orientation 6: it is stored on its side, and must be turned clockwise. */
const SIDEWAYS = entry('0112', 3, 1, '00060000');

/** A JPEG as a phone held upright saves it, with the place where it was taken. */
export function asFromCamera(jpeg: Uint8Array) {
  const main = `0002${SIDEWAYS}${entry('8825', 4, 1, '00000026')}00000000`;
  const gps = `0001${entry('001c', 7, LOCATION.length, '00000038')}00000000`;
  const tiff = Buffer.from(`4d4d002a00000008${main}${gps}`, 'hex');
  const exif = Buffer.concat([Buffer.from('Exif\0\0'), tiff, Buffer.from(LOCATION)]);
  const header = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, exif.length + 2]);
  return Buffer.concat([header, exif, jpeg.subarray(2)]);
}

export const isSideways = (jpeg: Uint8Array) => Buffer.from(jpeg).includes(SIDEWAYS, 0, 'hex');
