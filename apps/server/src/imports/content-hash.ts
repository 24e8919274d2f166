import { createHash } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { computeKeyedHash, type ServerKeys } from '../keys';

const CHUNK_BYTE_COUNT = 512 * 1024;

/** Hashes in chunks, between which other requests run. `subtle.digest` would block them while it copies `content`. */
export async function computeContentHash(keys: ServerKeys, content: Uint8Array | string): Promise<string> {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  const hash = createHash('sha256');
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    hash.update(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
    await yieldToEventLoop();
  }
  return computeKeyedHash(keys, hash.digest());
}
