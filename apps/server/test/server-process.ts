import { onTestFinished } from 'vitest';
import { spawnServer, type ServerProcess } from '../dev/spawn-server';

/** The process stops when the current test finishes. */
export function startServerProcess(entryPath: string, variables: NodeJS.ProcessEnv): ServerProcess {
  const serverProcess = spawnServer(entryPath, { IMPORT_WORKER_COUNT: '1', ...variables });
  onTestFinished(serverProcess.stopProcess);
  return serverProcess;
}

export function postJson(url: string, body: object, headers?: Record<string, string>): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}
