import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

interface ReceivedMessage {
  recipients: string[];
  source: string;
}

/** Returns the URL of a loopback SMTP server. It accepts a message when `onMessage` resolves, and otherwise refuses it. */
export async function startSmtpServer(onMessage: (message: ReceivedMessage) => Promise<void>): Promise<string> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      text(stream)
        .then((source) => onMessage({ recipients, source }))
        .then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(() => resolve())));
  return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
}
