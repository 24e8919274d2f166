const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { resolve } = require('node:path');
const { createInterface } = require('node:readline');

const SERVER_ENTRY_PATH = resolve(__dirname, '../../server/dev/temporary-server.ts');

/** Starts the dev server in a child process, on a free port and a database of its own. */
async function startServer() {
  const child = spawn(process.execPath, ['--import', 'tsx', SERVER_ENTRY_PATH], { stdio: ['pipe', 'pipe', 'inherit'] });
  const exitPromise = once(child, 'exit');

  async function stopServer() {
    child.stdin.end();
    await exitPromise;
  }

  for await (const outputLine of createInterface({ input: child.stdout })) {
    const serverUrl = outputLine.match(/^Server listening at (\S+)$/)?.[1];
    if (serverUrl) {
      child.stdout.pipe(process.stdout);
      return { serverUrl, stopServer };
    }
  }
  const [exitCode] = await exitPromise;
  throw new Error(`${SERVER_ENTRY_PATH} exited with code ${exitCode} before it listened`);
}

module.exports = { startServer };
