import { expect, inject, test, vi } from 'vitest';
import { postJson, startServerProcess } from '../test/server-process';
import { startSmtpServer } from '../test/smtp-server';
import { createEmail } from '../test/test-client';

async function startProductionServer(onMessage = vi.fn()) {
  const serverProcess = startServerProcess('src/main.ts', {
    DATABASE_URL: inject('sharedDatabaseUrl'),
    SERVER_SECRET: 's'.repeat(32),
    SMTP_URL: await startSmtpServer(onMessage),
    MAIL_FROM: 'Rehearsal Reader <codes@example.com>',
  });
  return { ...serverProcess, serverUrl: await serverProcess.waitForServerUrl() };
}

test('refuses to start and names each missing variable', async () => {
  const { exitCode, output } = await startServerProcess('src/main.ts', {}).exitResult;

  expect(exitCode).toBe(1);
  expect(output.match(/\w+(?= is missing)/g)).toEqual(['DATABASE_URL', 'SERVER_SECRET', 'SMTP_URL', 'MAIL_FROM']);
});

test('has no dev route', async () => {
  const { serverUrl } = await startProductionServer();

  expect((await fetch(`${serverUrl}/dev/email-code`)).status).toBe(404);
  expect((await fetch(`${serverUrl}/dev/subscription`, { method: 'PUT' })).status).toBe(404);
});

test('completes a started request after SIGTERM has closed the port', async () => {
  const { child, serverUrl, exitResult } = await startProductionServer(async () => {
    child.kill('SIGTERM');
    await expect.poll(() => fetch(`${serverUrl}/health`).catch(() => 'refused')).toBe('refused');
  });

  const response = await postJson(`${serverUrl}/auth/email/request`, { email: createEmail() });

  expect(response.status).toBe(204);
  expect((await exitResult).exitCode).toBe(0);
});
