import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { ColourBitmap } from '../pdf/render';

type Codec = typeof import('@jsquash/webp/encode.js');

async function loadCodec(): Promise<Codec['default']> {
  const { default: encode, init } = await import('@jsquash/webp/encode.js');
  // Left to itself the library fetches its wasm, which Node cannot do from a file.
  const path = createRequire(import.meta.url).resolve('@jsquash/webp/codec/enc/webp_enc_simd.wasm');
  await Reflect.apply(init, undefined, [await WebAssembly.compile(await readFile(path))]);
  return encode;
}

let codec: ReturnType<typeof loadCodec> | undefined;

/** `quality` is from 0 to 100. */
export async function toWebp(bitmap: ColourBitmap, quality: number): Promise<Uint8Array> {
  const encode = await (codec ??= loadCodec());
  return new Uint8Array(await encode({ ...bitmap, colorSpace: 'srgb' }, { quality, method: 2 }));
}
