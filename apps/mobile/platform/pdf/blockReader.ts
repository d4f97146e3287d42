declare const FileReaderSync: new () => { readAsArrayBuffer(blob: Blob): ArrayBuffer };

const BLOCK_BYTES = 512 * 1024;
const BLOCKS_KEPT = 32;

/**
 * Reads any part of a file at once, as PDFium needs, without holding the whole file. PDFium asks
 * for a few hundred bytes at a time and each real read leaves the process, so blocks are kept.
 */
export function blockReader(file: Blob): (position: number, target: Uint8Array) => void {
  const reader = new FileReaderSync();
  const blocks = new Map<number, Uint8Array>();

  function blockAt(start: number): Uint8Array {
    const block =
      blocks.get(start) ??
      new Uint8Array(reader.readAsArrayBuffer(file.slice(start, start + BLOCK_BYTES)));
    blocks.delete(start);
    blocks.set(start, block);
    const [oldest = start] = blocks.keys();
    if (blocks.size > BLOCKS_KEPT) blocks.delete(oldest);
    return block;
  }

  return (position, target) => {
    const end = position + target.length;
    for (let start = position - (position % BLOCK_BYTES); start < end; start += BLOCK_BYTES) {
      const from = Math.max(position, start);
      target.set(blockAt(start).subarray(from - start, end - start), from - position);
    }
  };
}
