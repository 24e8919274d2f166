import type { RandomAccessReader, RandomAccessWriter } from '@rehearsal-reader/video-export';
import type { FileHandle } from 'expo-file-system';

export function createFileReader(handle: FileHandle): RandomAccessReader {
  return {
    byteCount: handle.size ?? 0,
    readBytes(offset, byteCount) {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    },
    close: () => handle.close(),
  };
}

export function createFileWriter(handle: FileHandle): RandomAccessWriter {
  return {
    writeBytes(offset, bytes) {
      // Both native handles seek past the end of the file, although the library's documentation says that they append.
      handle.offset = offset;
      handle.writeBytes(bytes);
    },
    close: () => handle.close(),
  };
}
