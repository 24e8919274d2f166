import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';

const SERVER_URL_PATTERN = /Server listening at (http:\/\/127\.0\.0\.1:\d+)\D/;

export interface ServerProcess {
  child: ChildProcessWithoutNullStreams;
  exitResult: Promise<{ exitCode: number | null; output: string }>;
  waitForServerUrl: () => Promise<string>;
  /** Sends SIGTERM and resolves after the exit. */
  stopProcess: () => Promise<void>;
}

/**
 * Runs `entryPath`, which is relative to the workspace, on a free loopback port. The process inherits no environment
 * variable.
 */
export function spawnServer(entryPath: string, variables: NodeJS.ProcessEnv): ServerProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: new URL('..', import.meta.url),
    env: { HOST: '127.0.0.1', PORT: '0', ...variables },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => (output += chunk.toString()));
  const exitResult: ServerProcess['exitResult'] = new Promise((resolve) => {
    child.once('close', (exitCode) => resolve({ exitCode, output }));
  });

  async function waitForServerUrl(): Promise<string> {
    const serverUrl = SERVER_URL_PATTERN.exec(output)?.[1];
    if (serverUrl !== undefined) return serverUrl;
    const event = await Promise.race([once(child.stdout, 'data'), exitResult]);
    if ('exitCode' in event) throw new Error(`${entryPath} exited before listening:\n${output}`);
    return waitForServerUrl();
  }

  async function stopProcess(): Promise<void> {
    child.kill('SIGTERM');
    await exitResult;
  }

  return { child, exitResult, waitForServerUrl, stopProcess };
}
