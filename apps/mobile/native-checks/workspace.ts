import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const APP_DIRECTORY = join(import.meta.dirname, '..');
export const NODE_MODULES_DIRECTORY = join(APP_DIRECTORY, '../../node_modules');

/** Resolves to the standard output. Rejects when the exit status is not 0. */
export async function runCommand(command: string, args: string[], cwd = APP_DIRECTORY): Promise<string> {
  // Vitest sets `NODE_ENV` to `test`, which Babel and the Expo CLI would inherit.
  const { stdout } = await promisify(execFile)(command, args, { cwd, env: { ...process.env, NODE_ENV: 'production' } });
  return stdout;
}

export function runPackageBinary(binaryName: string, args: string[], cwd?: string): Promise<string> {
  return runCommand(join(NODE_MODULES_DIRECTORY, '.bin', binaryName), args, cwd);
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(join(...pathSegments), 'utf8');
}

/** The directory is deleted after the calling test file. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'native-checks-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}
