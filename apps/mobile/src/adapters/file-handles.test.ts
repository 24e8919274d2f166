import { createFileReader, createFileWriter } from './file-handles';

/** Like expo-file-system's handle, reads and writes at `offset`, and advances it. */
function createScriptedHandle(fileBytes) {
  return {
    offset: 0,
    size: fileBytes.length,
    readBytes(byteCount) {
      this.offset += byteCount;
      return fileBytes.slice(this.offset - byteCount, this.offset);
    },
    writeBytes(bytes) {
      fileBytes.set(bytes, this.offset);
      this.offset += bytes.length;
    },
  };
}

test('reads at an offset before the previous read', () => {
  const reader = createFileReader(createScriptedHandle(Uint8Array.of(10, 11, 12, 13)));
  reader.readBytes(2, 2);

  expect(reader.readBytes(1, 2)).toEqual(Uint8Array.of(11, 12));
});

test('writes at an offset before the previous write', () => {
  const fileBytes = new Uint8Array(3);
  const writer = createFileWriter(createScriptedHandle(fileBytes));

  writer.writeBytes(2, Uint8Array.of(7));
  writer.writeBytes(0, Uint8Array.of(5));

  expect(fileBytes).toEqual(Uint8Array.of(5, 0, 7));
});
