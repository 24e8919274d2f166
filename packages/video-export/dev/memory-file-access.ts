import type { FileAccess } from '../src';

type Bytes = Uint8Array<ArrayBuffer>;

/** Returns a view of at least `byteCount` bytes that starts with `bytes`. Its buffer doubles when it must grow. */
function extendBytes(bytes: Bytes, byteCount: number): Bytes {
  if (byteCount <= bytes.buffer.byteLength) return new Uint8Array(bytes.buffer, 0, Math.max(bytes.length, byteCount));
  const extendedBytes = new Uint8Array(new ArrayBuffer(2 * byteCount), 0, byteCount);
  extendedBytes.set(bytes);
  return extendedBytes;
}

export function createMemoryFileAccess(bytesByPath: Map<string, Bytes>): FileAccess {
  return {
    openReader(path) {
      const bytes = bytesByPath.get(path);
      if (!bytes) throw new Error(`path ${path} does not exist`);
      return {
        byteCount: bytes.length,
        readBytes: (offset, byteCount) => bytes.slice(offset, offset + byteCount),
        close: () => undefined,
      };
    },
    openWriter(path) {
      let fileBytes = new Uint8Array(0);
      bytesByPath.set(path, fileBytes);
      return {
        writeBytes(offset, bytes) {
          fileBytes = extendBytes(fileBytes, offset + bytes.length);
          fileBytes.set(bytes, offset);
          bytesByPath.set(path, fileBytes);
        },
        close: () => undefined,
      };
    },
  };
}
