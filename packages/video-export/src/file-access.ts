import { CustomSource, StreamTarget, type StreamTargetChunk } from 'mediabunny';

// Each read and write is a native call on a phone, so writes are batched. Larger buffers only add memory.
const BUFFER_BYTE_COUNT = 2 ** 20;

export interface RandomAccessReader {
  byteCount: number;
  readBytes: (offset: number, byteCount: number) => Uint8Array;
  close: () => void;
}

export interface RandomAccessWriter {
  /** `offset` can be past the end of the file. The gap then reads as zeros. */
  writeBytes: (offset: number, bytes: Uint8Array) => void;
  close: () => void;
}

export interface FileAccess {
  openReader: (path: string) => RandomAccessReader;
  /** Creates an empty file at `path`, replacing any existing one. */
  openWriter: (path: string) => RandomAccessWriter;
}

/** The source closes `reader` when its `Input` is disposed. */
export function createFileSource(reader: RandomAccessReader): CustomSource {
  return new CustomSource({
    getSize: () => reader.byteCount,
    read: (startOffset, endOffset) => reader.readBytes(startOffset, endOffset - startOffset),
    dispose: reader.close,
    maxCacheSize: BUFFER_BYTE_COUNT,
  });
}

export function createFileTarget(writer: RandomAccessWriter): StreamTarget {
  const stream = new WritableStream<StreamTargetChunk>({
    write: ({ position, data }) => writer.writeBytes(position, data),
  });
  return new StreamTarget(stream, { chunked: true, chunkSize: BUFFER_BYTE_COUNT });
}
