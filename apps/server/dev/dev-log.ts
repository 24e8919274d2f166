import { styleText } from 'node:util';
import { prettyFactory } from 'pino-pretty';

/** Converts one JSON log line to text, such as `[21:04:05] INFO: Request refused: POST /imports 422 scanned`. */
export const formatLogLine = prettyFactory({
  translateTime: 'SYS:HH:MM:ss',
  messageFormat: '{msg}{if status}: {method} {route} {status} {code}{end}',
  ignore: 'pid,hostname,reqId,method,route,status,code',
});

export function printEmailCode(email: string, code: string): void {
  console.log(`\n  Sign-in code for ${email}: ${styleText('bold', code)}\n`);
}
