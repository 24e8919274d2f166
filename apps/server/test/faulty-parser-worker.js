// The production worker, with faults that a test selects by the first word of the imported text.
import runParseJob from '../src/imports/parser-worker';

const WASM_PAGES_PER_GB = 16_384;
const retainedMemories = [];
const hangChannel = new BroadcastChannel('parser-hang');

const FAULTS = {
  HANG() {
    hangChannel.postMessage('started');
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  },
  EXIT() {
    process.exit(1);
  },
  THROW(text) {
    throw new SyntaxError(`Unexpected text:\n    at ${text}`);
  },
  FILL_HEAP() {
    const arrays = [];
    for (;;) arrays.push(new Array(10_000).fill(0.5));
  },
  RETAIN_WASM_MEMORY() {
    retainedMemories.push(new WebAssembly.Memory({ initial: WASM_PAGES_PER_GB / 8 }));
    if (retainedMemories.length > 1) throw new Error('The worker was reused with retained memory');
  },
  FILL_WASM_MEMORY() {
    new WebAssembly.Memory({ initial: 1 }).grow(WASM_PAGES_PER_GB);
  },
};

export default function runFaultyParseJob(job) {
  FAULTS[String(job.content).split(' ')[0]]?.(job.content);
  return runParseJob(job);
}
