import { EMAIL_CODE_LIFETIME_MIN } from '@rehearsal-reader/contracts';
import { createTransport } from 'nodemailer';

// nodemailer's defaults are up to 10 minutes, and the user is waiting for the response.
const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  /** Rejects unless the message was accepted for delivery. */
  sendEmailCode(email: string, code: string): Promise<void>;
}

interface SmtpOptions {
  smtpUrl: string;
  senderAddress: string;
}

export function createSmtpMailer({ smtpUrl, senderAddress }: SmtpOptions): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    // By default, nodemailer sends the password in plain text to a server that does not offer STARTTLS.
    requireTLS: new URL(smtpUrl).password !== '',
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmailCode(email, code) {
      await transport.sendMail({
        from: senderAddress,
        to: { name: '', address: email },
        subject: `${code} is your Rehearsal Reader code`,
        text: [
          `Your sign-in code is ${code}.`,
          `It works once and expires in ${EMAIL_CODE_LIFETIME_MIN} minutes.`,
          "If you didn't ask for it, you can ignore this email.",
        ].join('\n\n'),
      });
    },
  };
}
