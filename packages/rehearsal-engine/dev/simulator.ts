import {
  createRehearsalState,
  reduceRehearsal,
  type RehearsalCommand,
  type RehearsalEvent,
  type RehearsalOptions,
  type RehearsalState,
} from '../src/index';

export interface Simulator {
  /** Every speech command so far, with the time at which it was emitted. */
  readonly speechCommands: readonly (RehearsalCommand & { readonly timeMs: number })[];
  getState(): RehearsalState;
  /** Elapses the timers that precede `event.timeMs`, then dispatches `event`. */
  dispatchEvent(event: RehearsalEvent): void;
}

/** Runs the reducer on a simulated clock, for tests and for the evaluation. */
export function createSimulator(options: RehearsalOptions): Simulator {
  const speechCommands: (RehearsalCommand & { timeMs: number })[] = [];
  let state = createRehearsalState(options);
  let timerTimeMs = Infinity;

  function reduceEvent(event: RehearsalEvent): void {
    const transition = reduceRehearsal(state, event);
    state = transition.state;
    for (const command of transition.commands) {
      if (command.type === 'startTimer') timerTimeMs = event.timeMs + command.delayMs;
      else speechCommands.push({ ...command, timeMs: event.timeMs });
    }
  }

  function dispatchEvent(event: RehearsalEvent): void {
    while (timerTimeMs < event.timeMs) {
      const timeMs = timerTimeMs;
      timerTimeMs = Infinity;
      reduceEvent({ type: 'timerElapsed', timeMs });
    }
    reduceEvent(event);
  }

  return { speechCommands, getState: () => state, dispatchEvent };
}
