import type { AppServices } from '../src/services/app-services';
import type { NetworkMonitor } from '../src/services/network-monitor';
import { createEmitter } from './emitter';

interface RecordedRequest {
  method: string;
  /** Without the query string. */
  path: string;
  url: string;
  init: RequestInit;
}

type RequestPredicate = (request: RecordedRequest) => boolean;

/** The phone's connection. It forwards requests to the real server, unless it is offline. */
export interface FakeNetwork extends NetworkMonitor {
  fetch: AppServices['fetch'];
  /** Every request that left the phone, in order. */
  requests: RecordedRequest[];
  getPendingRequestCount: () => number;
  setOnline: (isOnline: boolean) => void;
  /** The server processes the next matching request, and the phone receives no response. */
  dropNextResponse: (isMatch: RequestPredicate) => void;
}

export function createFakeNetwork(fetchFromServer: AppServices['fetch']): FakeNetwork {
  const reconnectEmitter = createEmitter();
  const requests: RecordedRequest[] = [];
  let isConnected = true;
  let pendingRequestCount = 0;
  let shouldDropResponse: RequestPredicate | null = null;

  /** `fetch` resolves when the headers arrive, but a request is pending until its body has arrived too. */
  async function fetchCompleteResponse(url: string, init: RequestInit): Promise<Response> {
    const response = await fetchFromServer(url, init);
    await response.clone().arrayBuffer();
    return response;
  }

  return {
    requests,
    subscribeToReconnect: reconnectEmitter.addListener,
    async fetch(url, init) {
      if (!isConnected) throw new TypeError('Network request failed');
      const request = { method: init.method ?? 'GET', path: new URL(url).pathname, url, init };
      requests.push(request);
      const isResponseDropped = shouldDropResponse?.(request) ?? false;
      if (isResponseDropped) shouldDropResponse = null;

      pendingRequestCount += 1;
      const response = await fetchCompleteResponse(url, init).finally(() => (pendingRequestCount -= 1));
      if (isResponseDropped) throw new TypeError('Network request failed');
      return response;
    },
    getPendingRequestCount: () => pendingRequestCount,
    setOnline(isOnline) {
      isConnected = isOnline;
      if (isOnline) reconnectEmitter.emitEvent();
    },
    dropNextResponse(isMatch) {
      shouldDropResponse = isMatch;
    },
  };
}
