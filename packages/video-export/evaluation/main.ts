// Joins video files with the app's export code, for inspection with other tools.
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { nodeFileAccess } from '../dev/node-file-access';
import { exportVideo } from '../src';

const USAGE = `Usage: npm run evaluate:export -- OUTPUT_PATH INPUT_PATH... [--start-sec N] [--end-sec N]
The options trim every input.`;

const secondsSchema = z.coerce.number().min(0).optional();
const optionsSchema = z.object({ 'start-sec': secondsSchema, 'end-sec': secondsSchema });

async function runCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'start-sec': { type: 'string' }, 'end-sec': { type: 'string' } },
  });
  // npm runs a script in the repository's root. INIT_CWD is where the command was typed.
  const [outputPath, ...inputPaths] = positionals.map((path) => resolve(process.env.INIT_CWD ?? '.', path));
  const options = optionsSchema.safeParse(values).data;
  if (!outputPath || inputPaths.length === 0 || !options) throw new Error(USAGE);

  const clips = inputPaths.map((path) => ({ path, startSec: options['start-sec'], endSec: options['end-sec'] }));
  await exportVideo(nodeFileAccess, { clips, outputPath });
}

await runCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
