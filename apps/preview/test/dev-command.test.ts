import { expect, test, vi } from 'vitest';
import { startDevCommand } from '../automation/dev-command';

test('Ctrl-C ends every server that "npm run dev" started', async () => {
  const { ports, stopCommand } = await startDevCommand();

  await stopCommand();

  for (const port of ports) {
    await vi.waitFor(() => expect(fetch(`http://localhost:${port}/status`)).rejects.toThrow('fetch failed'), 30_000);
  }
});
