import type { Socket } from 'node:net';

/** Answers a request that Node's HTTP parser refuses, such as one with oversized headers. It reaches no route. */
export function handleClientError(error: Error & { code?: string }, socket: Socket): void {
  // After a timeout or a reset the request may be valid, so the client must see a network failure and retry.
  const isMalformedRequest = error.code?.startsWith('HPE_');
  if (isMalformedRequest && socket.writable) {
    const body = JSON.stringify({ error: { code: 'invalid_request', message: error.message } });
    const headerLines = ['Content-Type: application/json', `Content-Length: ${Buffer.byteLength(body)}`];
    socket.write(['HTTP/1.1 400 Bad Request', 'Connection: close', ...headerLines, '', body].join('\r\n'));
  }
  socket.destroy();
}
