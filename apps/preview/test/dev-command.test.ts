import { expect, test } from 'vitest';
import { startDevCommand } from '../automation/dev-command';

test('Ctrl-C ends every server that "npm run dev" started', async () => {
  const { ports, stopCommand } = await startDevCommand();

  await stopCommand();

  const requestPorts = () => Promise.allSettled(ports.map((port) => fetch(`http://localhost:${port}/status`)));
  await expect.poll(requestPorts, { timeout: 30_000 }).toMatchObject(ports.map(() => ({ status: 'rejected' })));
});
