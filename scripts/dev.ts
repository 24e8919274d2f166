// Runs the dev server, Metro for a phone and the preview. When one ends, or on Ctrl-C, all three end.
import concurrently from 'concurrently';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

const SERVER_PORT = process.env.PORT ?? '3000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const POLL_INTERVAL_MS = 500;

// The Expo CLI then needs no account or network, opens no window, and bundles dynamic imports with the app.
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
  EXPO_NO_METRO_LAZY: '1',
};

async function waitForUrl(url: string): Promise<void> {
  while (
    !(await fetch(url).then(
      ({ ok }) => ok,
      () => false,
    ))
  ) {
    await waitForTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function printAddresses(): Promise<void> {
  const serverUrl = `http://localhost:${SERVER_PORT}`;
  const metroUrl = `http://localhost:${METRO_PORT}`;
  const previewUrl = `http://localhost:${PREVIEW_PORT}/${process.env.PORT ? `?serverPort=${SERVER_PORT}` : ''}`;
  await Promise.all([`${serverUrl}/health`, `${metroUrl}/status`, previewUrl].map(waitForUrl));

  console.log(`
  Preview  ${previewUrl}  (open this in a browser)
  Server   ${serverUrl}
  Metro    ${metroUrl}  (for "npm run ios" and "npm run android")
`);
}

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server' },
    { name: 'metro', command: `expo start --port ${METRO_PORT}`, cwd: 'apps/mobile', env: EXPO_ENVIRONMENT },
    { name: 'preview', command: `expo start --web --port ${PREVIEW_PORT}`, cwd: 'apps/preview', env: EXPO_ENVIRONMENT },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

void printAddresses();
// Each process has already printed its own error.
await result.catch(() => (process.exitCode = 1));
