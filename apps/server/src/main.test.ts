import { expect, inject, test, vi } from 'vitest';
import { SCENE_TEXT } from '../test/imports';
import { postJson, startServerProcess } from '../test/server-process';
import { startSmtpServer } from '../test/smtp-server';
import { createEmail } from '../test/test-client';

async function startProductionServer(onMessage = vi.fn()) {
  const serverProcess = startServerProcess('src/main.ts', {
    DATABASE_URL: inject('sharedDatabaseUrl'),
    SERVER_SECRET: 's'.repeat(32),
    SMTP_URL: await startSmtpServer(onMessage),
    MAIL_FROM: 'Rehearsal Reader <codes@example.com>',
    LOG_LEVEL: 'debug',
  });
  return { ...serverProcess, serverUrl: await serverProcess.waitForServerUrl() };
}

test('refuses to start and names each missing variable', async () => {
  const { exitCode, output } = await startServerProcess('src/main.ts', {}).exitResult;

  expect(exitCode).toBe(1);
  expect(output.match(/\w+(?= is missing)/g)).toEqual(['DATABASE_URL', 'SERVER_SECRET', 'SMTP_URL', 'MAIL_FROM']);
});

test('prints no address, code, token, password, file name or script text', async () => {
  const onMessage = vi.fn();
  const { serverUrl, stopProcess, exitResult } = await startProductionServer(onMessage);
  const email = createEmail();

  await postJson(`${serverUrl}/auth/email/request`, { email });
  const code = /code is (\d{6})/.exec(onMessage.mock.lastCall[0].source)[1];
  const { token } = await (await postJson(`${serverUrl}/auth/email/verify`, { email, code })).json();
  await postJson(`${serverUrl}/auth/email/verify`, { email, code });
  const headers = { authorization: `Bearer ${token}`, 'x-pdf-password': 'swordfish' };
  await postJson(`${serverUrl}/imports`, { text: SCENE_TEXT, fileName: 'confidential-pilot.txt' }, headers);
  await postJson(`${serverUrl}/imports`, { text: SCENE_TEXT }, headers);
  await stopProcess();

  const { output } = await exitResult;
  expect(output.match(/(?<="code":")\w+/g)).toEqual(['code_expired', 'invalid_request']);
  expect(output).not.toMatch(
    new RegExp(`${email}|(?<!"pid":)\\b${code}\\b|${token}|swordfish|confidential|kept the key`),
  );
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
