import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { onTestFinished, vi } from 'vitest';

const OUTPUT_TIMEOUT_MS = 100_000;

interface ServerProcess {
  child: ChildProcessWithoutNullStreams;
  exitResult: Promise<{ exitCode: number | null; output: string }>;
  waitForServerUrl(): Promise<string>;
}

/** Runs an entry point on a free loopback port, with no other environment variable than `variables`. */
export function startServerProcess(entryPath: string, variables: NodeJS.ProcessEnv): ServerProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: new URL('..', import.meta.url),
    env: { HOST: '127.0.0.1', PORT: '0', IMPORT_WORKER_COUNT: '1', ...variables },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => (output += chunk.toString()));
  const exitResult: ServerProcess['exitResult'] = new Promise((resolve) => {
    child.once('close', (exitCode) => resolve({ exitCode, output }));
  });
  onTestFinished(async () => {
    child.kill();
    await exitResult;
  });

  function findServerUrl(): string | undefined {
    if (child.exitCode !== null) throw new Error(`${entryPath} exited before listening:\n${output}`);
    return /Server listening at (http:\/\/127\.0\.0\.1:\d+)/.exec(output)?.[1];
  }
  return { child, exitResult, waitForServerUrl: () => vi.waitUntil(findServerUrl, OUTPUT_TIMEOUT_MS) };
}

export function postJson(url: string, body: object): Promise<Response> {
  return fetch(url, { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) });
}
