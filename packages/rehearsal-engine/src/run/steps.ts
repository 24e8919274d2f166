import { isBeatDirection, splitAtBeats } from '../text/directions';
import type { RehearsalLine } from './options';

interface LineReference {
  readonly lineIndex: number;
  readonly lineId: string;
}

export interface ActorStep extends LineReference {
  readonly kind: 'actorLine';
  readonly text: string;
}

interface ReaderSpeechStep extends LineReference {
  readonly kind: 'readerSpeech';
  readonly text: string;
  readonly characterId: string;
}

interface ReaderBeatStep extends LineReference {
  readonly kind: 'readerBeat';
}

/** One unit of playback. Every step belongs to a dialogue line; a reader's line has several if it has beats. */
export type Step = ActorStep | ReaderSpeechStep | ReaderBeatStep;

/** False for a stage direction and for an excluded line, which nobody performs. */
export function isDialogueLine(line: RehearsalLine): line is RehearsalLine & { characterId: string } {
  return line.characterId !== null && !line.isExcluded;
}

export function createSteps(lines: readonly RehearsalLine[], myCharacterIds: readonly string[]): Step[] {
  return lines.flatMap((line, lineIndex): Step[] => {
    if (!isDialogueLine(line)) return [];
    const { id, characterId, text, isCue } = line;
    const lineReference = { lineIndex, lineId: id };
    if (!isCue && myCharacterIds.includes(characterId)) return [{ kind: 'actorLine', text, ...lineReference }];

    const beatStep: Step = { kind: 'readerBeat', ...lineReference };
    const segments = splitAtBeats(text);
    if (segments.length === 0) return [beatStep];
    return segments.flatMap((segment, segmentIndex) => {
      const speechStep: Step = { kind: 'readerSpeech', text: segment, characterId, ...lineReference };
      return segmentIndex > 0 || isBeatLine(lines[lineIndex - 1]) ? [beatStep, speechStep] : [speechStep];
    });
  });
}

function isBeatLine(line: RehearsalLine | undefined): boolean {
  return line?.characterId === null && !line.isExcluded && isBeatDirection(line.text);
}

/** Returns the index of the first step at or after `lineIndex`, or `steps.length` if there is none. */
export function findStepIndex(steps: readonly Step[], lineIndex: number): number {
  const stepIndex = steps.findIndex((step) => step.lineIndex >= lineIndex);
  return stepIndex === -1 ? steps.length : stepIndex;
}

/** Returns the consecutive actor steps that start at `stepIndex`. */
export function collectActorSteps(steps: readonly Step[], stepIndex: number): ActorStep[] {
  const actorSteps: ActorStep[] = [];
  let step = steps[stepIndex];
  while (step?.kind === 'actorLine') {
    actorSteps.push(step);
    step = steps[stepIndex + actorSteps.length];
  }
  return actorSteps;
}
