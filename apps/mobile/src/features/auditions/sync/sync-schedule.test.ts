import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { createFakeClock } from '../../../../dev/fake-clock';
import { createSyncClient } from '../../../../test/audition-sync-driver';
import { createTestAudition } from '../../../../test/test-auditions';

const CREDENTIALS = { token: 'token', user: { id: 'user' } };
let client, clock, fetch;

// Every request fails with no I/O, so each run calls `fetch` once.
beforeEach(async () => {
  clock = createFakeClock();
  fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  client = await createSyncClient(CREDENTIALS, { clock, fetch });
  fetch.mockClear();
});

async function countRunsDuring(durationSec) {
  fetch.mockClear();
  clock.advanceTime(durationSec * 1000);
  await flushMicrotasks();
  return fetch.mock.calls.length;
}

async function measureRetryDelaySec() {
  let delaySec = 1;
  while ((await countRunsDuring(1)) === 0) delaySec += 1;
  return delaySec;
}

test.each([
  ['an edit', () => client.saveAudition(createTestAudition())],
  ['a resume', () => client.phone.appLifecycle.emitResume()],
  ['a reconnection', () => client.network.setOnline(true)],
  ['a launch', () => client.restartApp()],
])('runs after %s', async (_description, emitTrigger) => {
  emitTrigger();
  await flushMicrotasks();

  expect(fetch).toHaveBeenCalledTimes(1);
});

test('starts no run while another is in progress', async () => {
  fetch.mockReturnValue(new Promise(() => {}));
  client.runSync();
  await flushMicrotasks();

  client.runSync();
  await flushMicrotasks();

  expect(fetch).toHaveBeenCalledTimes(1);
});

test('doubles the retry delay up to five minutes', async () => {
  const delaysSec = [];

  while (delaysSec.length < 10) delaysSec.push(await measureRetryDelaySec());

  expect(delaysSec).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test('still retries after 100 failures', async () => {
  for (let failureCount = 0; failureCount < 100; failureCount++) await countRunsDuring(300);

  expect(await countRunsDuring(300)).toBe(1);
});

test('stops retrying after a successful run', async () => {
  fetch.mockResolvedValue({ status: 304, headers: new Map(), text: async () => '' });

  await client.runSync();

  expect(await countRunsDuring(600)).toBe(0);
});
