import { once } from 'node:events';
import { getHeapStatistics } from 'node:v8';
import { Worker } from 'node:worker_threads';
import { expect, test } from 'vitest';
import { limitThreadMemory } from './thread-memory-limits';

const BYTES_PER_MB = 1024 * 1024;

const mainHeapLimit = getHeapStatistics().heap_size_limit;
limitThreadMemory();

async function evaluateInThread(expression) {
  const worker = new Worker(`require('node:worker_threads').parentPort.postMessage(${expression})`, { eval: true });
  const [value] = await once(worker, 'message');
  return value;
}

test('limits the heap of a thread that has no resourceLimits', async () => {
  const heapLimit = await evaluateInThread("require('node:v8').getHeapStatistics().heap_size_limit");

  expect(heapLimit).toBeLessThanOrEqual(240 * BYTES_PER_MB);
});

test("limits a thread's WebAssembly memory", async () => {
  const growth = evaluateInThread('new WebAssembly.Memory({ initial: 1 }).grow(192 * 16)');

  await expect(growth).rejects.toThrow(RangeError);
});

test("leaves the main thread's heap limit unchanged", () => {
  expect(getHeapStatistics().heap_size_limit).toBe(mainHeapLimit);
});
