// A fake video has the size of a real one. Its first bytes hold its duration, which is 0 if it is not playable.
const HEADER_BYTE_COUNT = Float64Array.BYTES_PER_ELEMENT;

export function createFakeVideoBytes(byteCount: number, durationSec: number): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(Math.max(HEADER_BYTE_COUNT, byteCount));
  new DataView(bytes.buffer).setFloat64(0, durationSec);
  return bytes;
}

export function readFakeVideoDurationSec(bytes: Uint8Array<ArrayBuffer> | undefined): number {
  return bytes && bytes.length >= HEADER_BYTE_COUNT ? new DataView(bytes.buffer).getFloat64(0) : 0;
}
