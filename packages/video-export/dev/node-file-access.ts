import { closeSync, fstatSync, openSync, readSync, writeSync } from 'node:fs';
import type { FileAccess } from '../src';

export const nodeFileAccess: FileAccess = {
  openReader(path) {
    const descriptor = openSync(path, 'r');
    return {
      byteCount: fstatSync(descriptor).size,
      readBytes(offset, byteCount) {
        const bytes = new Uint8Array(byteCount);
        return bytes.subarray(0, readSync(descriptor, bytes, { position: offset }));
      },
      close: () => closeSync(descriptor),
    };
  },
  openWriter(path) {
    const descriptor = openSync(path, 'w');
    return {
      writeBytes: (offset, bytes) => writeSync(descriptor, bytes, 0, bytes.length, offset),
      close: () => closeSync(descriptor),
    };
  },
};
