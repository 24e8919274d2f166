import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { createTemporaryDatabase, dropDatabase } from '@rehearsal-reader/server/dev/databases';
import getPort from 'get-port';

const REPOSITORY_DIRECTORY = resolve(import.meta.dirname, '../../..');

export interface DevCommand {
  previewUrl: string;
  ports: number[];
  /** Sends SIGINT to the process group as Ctrl-C does, and waits until every process has closed its output. */
  stopCommand: () => Promise<void>;
}

/** Runs `npm run dev` on free ports and a temporary database, and resolves when it prints its addresses. */
export async function startDevCommand(): Promise<DevCommand> {
  const databaseUrl = await createTemporaryDatabase();
  const ports = [await getPort(), await getPort(), await getPort()];
  const [PORT, METRO_PORT, PREVIEW_PORT] = ports.map(String);
  const child = spawn('npm', ['run', 'dev'], {
    cwd: REPOSITORY_DIRECTORY,
    // A test runner sets NODE_ENV to "test", which changes what Expo bundles.
    env: { ...process.env, NODE_ENV: 'development', DATABASE_URL: databaseUrl, PORT, METRO_PORT, PREVIEW_PORT },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  const completion = once(child, 'close').then(() => dropDatabase(databaseUrl));

  function interruptProcessGroup(): void {
    if (child.pid !== undefined && child.exitCode === null && child.signalCode === null)
      process.kill(-child.pid, 'SIGINT');
  }
  process.once('exit', interruptProcessGroup);

  function stopCommand(): Promise<void> {
    interruptProcessGroup();
    return completion;
  }

  const outputLines: string[] = [];
  for await (const outputLine of createInterface({ input: child.stdout })) {
    outputLines.push(outputLine);
    const previewUrl = /^\s*Preview\s+(\S+)/.exec(outputLine)?.[1];
    if (previewUrl === undefined) continue;
    // The server's log would otherwise fill the pipe.
    setImmediate(() => child.stdout.resume());
    return { previewUrl, ports, stopCommand };
  }
  await completion;
  throw new Error(`"npm run dev" exited before it printed the preview's address:\n${outputLines.join('\n')}`);
}
