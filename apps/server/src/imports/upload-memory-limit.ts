import { Transform } from 'node:stream';
import { MAX_PDF_BYTE_COUNT } from '@rehearsal-reader/contracts';
import type { FastifyInstance } from 'fastify';
import { createServerBusyError } from '../http/api-error';

const MAX_BUFFERED_BYTE_COUNT = 8 * MAX_PDF_BYTE_COUNT;

/**
 * Bounds the total size of the request bodies that `scope` holds in memory. It counts received bytes and not
 * `Content-Length`, so a stalled upload reserves nothing.
 */
export function limitUploadMemory(scope: FastifyInstance): void {
  let bufferedByteCount = 0;

  scope.addHook('preParsing', (_request, reply, payload, done) => {
    let requestByteCount = 0;
    const byteCounter = new Transform({
      transform(chunk: Buffer, _encoding, callback) {
        if (bufferedByteCount + chunk.length > MAX_BUFFERED_BYTE_COUNT) {
          callback(createServerBusyError(`Uploads exceed MAX_BUFFERED_BYTE_COUNT ${MAX_BUFFERED_BYTE_COUNT}`));
          return;
        }
        bufferedByteCount += chunk.length;
        requestByteCount += chunk.length;
        callback(null, chunk);
      },
    });
    // Fastify listens for `error` only while it reads the body, and an unhandled one ends the process.
    byteCounter.on('error', () => payload.resume());
    reply.raw.once('close', () => {
      bufferedByteCount -= requestByteCount;
      // The rest of a refused body is discarded without being counted.
      payload.unpipe(byteCounter).resume();
      byteCounter.destroy();
    });
    done(null, payload.pipe(byteCounter));
  });
}
