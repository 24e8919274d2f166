import { expect, test, vi } from 'vitest';
import { startSmtpServer } from '../../test/smtp-server';
import { createClient, createEmail, getOutcome, sendRequest } from '../../test/test-client';
import { createTestServer } from '../../test/test-server';
import { createSmtpMailer } from './mailer';

const senderAddress = 'codes@example.com';

async function createSmtpClient(onMessage) {
  const mailer = createSmtpMailer({ smtpUrl: await startSmtpServer(onMessage), senderAddress });
  return createClient(await createTestServer({ mailer }));
}

test('delivers a code that signs its recipient in', async () => {
  const onMessage = vi.fn();
  const client = await createSmtpClient(onMessage);
  const email = createEmail();

  await sendRequest(client, 'POST /auth/email/request', { email });
  const [{ recipients, source }] = onMessage.mock.lastCall;
  const code = /code is (\d{6})/.exec(source)[1];

  expect(recipients).toEqual([email]);
  expect(getOutcome(await sendRequest(client, 'POST /auth/email/verify', { email, code }))).toBe('200');
});

test('reports an SMTP failure without using up the resend interval', async () => {
  const client = await createSmtpClient(vi.fn().mockRejectedValueOnce(new Error('Queue is full')));
  const email = createEmail();

  const firstResponse = await sendRequest(client, 'POST /auth/email/request', { email });
  const secondResponse = await sendRequest(client, 'POST /auth/email/request', { email });

  expect([firstResponse, secondResponse].map(getOutcome)).toEqual(['503 email_not_sent', '204']);
});

test("logs the SMTP server's reason for a failure", async () => {
  const client = await createSmtpClient(vi.fn().mockRejectedValue(new Error('Queue is full')));

  await sendRequest(client, 'POST /auth/email/request', { email: createEmail() });

  expect(client.server.logLines.join('')).toContain('Queue is full');
});

test("does not log an address that the SMTP server's reason quotes", async () => {
  const email = createEmail();
  const client = await createSmtpClient(vi.fn().mockRejectedValue(new Error(`<${email}> is unknown`)));

  await sendRequest(client, 'POST /auth/email/request', { email });

  expect(client.server.logLines.join('')).not.toContain(email);
});

test('refuses to use a password with an SMTP server that has no TLS', async () => {
  const smtpUrl = (await startSmtpServer(vi.fn())).replace('//', '//user:password@');

  const delivery = createSmtpMailer({ smtpUrl, senderAddress }).sendEmailCode(createEmail(), '123456');

  await expect(delivery).rejects.toMatchObject({ code: 'ETLS' });
});
