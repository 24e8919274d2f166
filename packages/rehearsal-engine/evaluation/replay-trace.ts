import { z } from 'zod';
import { createSimulator } from '../dev/simulator';
import type { RehearsalEvent } from '../src/index';

/** The detector's inputs. Parsing strips every other field, so no label reaches the replay. */
export const traceSchema = z.object({
  id: z.string(),
  expectedText: z.string(),
  transcripts: z.array(z.object({ timeMs: z.number(), text: z.string() })),
  levelIntervalMs: z.number().positive().default(100),
  levelsDb: z.array(z.number()),
});

type Trace = z.infer<typeof traceSchema>;

interface ReplayOptions {
  readonly cuePauseSec: number;
  readonly transcriptDelayMs: number;
}

interface Decision {
  readonly id: string;
  readonly outcome: 'advance' | 'prompt' | 'wait';
  readonly timeMs: number;
}

// Timers keep running this long after the last event, which matters for a trace with no levels.
const TRAILING_SILENCE_MS = 8000;

function createEvents(trace: Trace, transcriptDelayMs: number): RehearsalEvent[] {
  const transcriptEvents = trace.transcripts.map(({ text, timeMs }): RehearsalEvent => ({
    type: 'transcriptChanged',
    text,
    timeMs: timeMs + transcriptDelayMs,
  }));
  const levelEvents = trace.levelsDb.map((levelDb, index): RehearsalEvent => ({
    type: 'levelMeasured',
    levelDb,
    timeMs: (index + 1) * trace.levelIntervalMs,
  }));
  // At equal times the level comes first: it is measured before the same audio is decoded.
  const events = [...levelEvents, ...transcriptEvents].sort((left, right) => left.timeMs - right.timeMs);
  const endTimeMs = (events.at(-1)?.timeMs ?? 0) + TRAILING_SILENCE_MS;
  return [{ type: 'started', timeMs: 0 }, ...events, { type: 'timerElapsed', timeMs: endTimeMs }];
}

/** Replays `trace` as an actor's turn that a reader's line follows, and returns the reader's first response. */
export function replayTrace(trace: Trace, { cuePauseSec, transcriptDelayMs }: ReplayOptions): Decision {
  const simulator = createSimulator({
    lines: [
      { id: 'turn', characterId: 'actor', text: trace.expectedText, isExcluded: false },
      { id: 'reply', characterId: 'reader', text: 'Reply.', isExcluded: false },
    ],
    myCharacterIds: ['actor'],
    settings: { cuePauseSec },
  });
  for (const event of createEvents(trace, transcriptDelayMs)) {
    simulator.dispatchEvent(event);
    const [command] = simulator.speechCommands;
    if (command?.type === 'speakText') {
      return { id: trace.id, outcome: command.characterId === null ? 'prompt' : 'advance', timeMs: command.timeMs };
    }
  }
  return { id: trace.id, outcome: 'wait', timeMs: simulator.getState().timeMs };
}
