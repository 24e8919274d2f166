import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { DEFAULT_REHEARSAL_SETTINGS } from '../src/index';
import { replayTrace, traceSchema } from './replay-trace';

const USAGE = 'usage: npm run evaluate:cues -- TRACES_PATH [--cue-pause-sec N] [--transcript-delay-ms N]';

function parseNumberOption(name: string, value: string): number {
  if (!/^\d*\.?\d+$/.test(value)) throw new Error(`--${name} must be a non-negative number, received "${value}"`);
  return Number(value);
}

function main(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'cue-pause-sec': { type: 'string', default: String(DEFAULT_REHEARSAL_SETTINGS.cuePauseSec) },
      'transcript-delay-ms': { type: 'string', default: '0' },
    },
  });
  const [tracesPath] = positionals;
  if (tracesPath === undefined || positionals.length > 1) throw new Error(USAGE);
  const cuePauseSec = parseNumberOption('cue-pause-sec', values['cue-pause-sec']);
  const transcriptDelayMs = parseNumberOption('transcript-delay-ms', values['transcript-delay-ms']);

  for (const [rowIndex, row] of readFileSync(tracesPath, 'utf8').split('\n').entries()) {
    if (row.trim() === '') continue;
    const result = traceSchema.safeParse(JSON.parse(row));
    if (!result.success) throw new Error(`${tracesPath}:${rowIndex + 1}: ${z.prettifyError(result.error)}`);
    console.log(JSON.stringify(replayTrace(result.data, { cuePauseSec, transcriptDelayMs })));
  }
}

try {
  main();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
