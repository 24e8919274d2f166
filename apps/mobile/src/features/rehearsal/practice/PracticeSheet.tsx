import { useMemo, type ReactElement } from 'react';
import { SwitchRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import type { Option } from '../../../ui/selection';
import { Sheet } from '../../../ui/Sheet';
import type { Character, ScriptLine } from '../../scripts/script';
import { getWholeRange, listDialogueIndexes, normalizeLineRange, type LineRange } from './line-range';
import { LineSelectRow } from './LineSelectRow';
import type { Practice } from './use-practice';

interface PracticeSheetProps {
  characters: readonly Character[];
  sceneLines: readonly ScriptLine[];
  practice: Practice;
  onClose: () => void;
}

function listLineOptions(sceneLines: readonly ScriptLine[], characters: readonly Character[]): Option<number>[] {
  return listDialogueIndexes(sceneLines).map((lineIndex, optionIndex) => {
    const line = sceneLines[lineIndex];
    const characterName = characters.find(({ id }) => id === line?.characterId)?.name ?? '';
    return { value: lineIndex, label: `Line ${optionIndex + 1} · ${characterName}`, description: line?.text };
  });
}

export function PracticeSheet({ characters, sceneLines, practice, onClose }: PracticeSheetProps): ReactElement {
  const { plan, updatePlan } = practice;
  const lineOptions = useMemo(() => listLineOptions(sceneLines, characters), [sceneLines, characters]);
  const range = plan.lineRange ?? getWholeRange(sceneLines);

  function updateRange(changes: Partial<LineRange>): void {
    updatePlan({ lineRange: normalizeLineRange({ ...range, ...changes }, sceneLines) });
  }

  return (
    <Sheet title="Learn lines" onClose={onClose}>
      <Section>
        <SwitchRow
          label="Cues only"
          description="Hear just the last sentence before each of your turns."
          isOn={plan.isCuesOnly}
          onChange={(isCuesOnly) => updatePlan({ isCuesOnly })}
        />
        <SwitchRow
          label="Loop"
          description="Repeat until you tap Pause, then Finish."
          isOn={plan.isLooping}
          onChange={(isLooping) => updatePlan({ isLooping })}
        />
      </Section>
      <Section title="Lines to run" footnote="While you rehearse, press and hold a hidden line to see it.">
        <LineSelectRow
          label="From"
          options={lineOptions}
          value={range.startLineIndex}
          onChange={(startLineIndex) => updateRange({ startLineIndex })}
        />
        <LineSelectRow
          label="To"
          options={lineOptions.filter(({ value }) => value >= range.startLineIndex)}
          value={range.endLineIndex}
          onChange={(endLineIndex) => updateRange({ endLineIndex })}
        />
      </Section>
    </Sheet>
  );
}
