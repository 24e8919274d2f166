import type { RehearsalView } from '@rehearsal-reader/rehearsal-engine';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { AppText } from '../../../ui/AppText';
import { RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { CharacterLabel } from '../../scripts/CharacterLabel';
import type { Character } from '../../scripts/script';
import type { RehearsalController } from '../rehearsal-controller';
import type { HideMode } from '../rehearsal-settings';
import { useRehearsalView } from '../use-rehearsal-view';
import { ActorLineText } from './ActorLineText';
import { describeSegments, splitLineSegments } from './line-segments';
import type { ScriptRow } from './script-rows';
import { useLineReveal } from './use-line-reveal';

interface DialogueRowProps {
  controller: RehearsalController;
  row: ScriptRow;
  character: Character;
  isMine: boolean;
  hideMode: HideMode;
}

interface RowState extends Pick<RehearsalView, 'spokenWordCount' | 'linePromptText'> {
  isPast: boolean;
  isCurrent: boolean;
  /** The actor is due to say this line now. */
  isDue: boolean;
  advancesOnPress: boolean;
}

/** The result is constant while the run is on other lines, so that their events do not render this row. */
function selectRowState(view: RehearsalView, lineIndex: number): RowState {
  const isAfterLastLine = view.phase === 'finished' || view.isLoopRestarting;
  const isCurrent = !isAfterLastLine && lineIndex === view.currentLineIndex;
  const isDue = isCurrent && view.phase === 'actorTurn';
  return {
    isPast: isAfterLastLine || lineIndex < view.currentLineIndex,
    isCurrent,
    isDue,
    advancesOnPress: isDue && view.cueMode === 'tap',
    spokenWordCount: isCurrent ? view.spokenWordCount : 0,
    linePromptText: isCurrent ? view.linePromptText : null,
  };
}

export function DialogueRow({ controller, row, character, isMine, hideMode }: DialogueRowProps): ReactElement {
  const { colors } = useTheme();
  const { line, lineIndex, parentheticals, isContinuation } = row;
  const rowState = useRehearsalView(
    controller,
    useShallow((view) => selectRowState(view, lineIndex)),
  );
  const { isPast, isCurrent, isDue, advancesOnPress } = rowState;
  const maskedSegments = splitLineSegments(line.text, isMine && !isPast ? hideMode : 'show', rowState);
  const { isRevealed, revealProps } = useLineReveal({
    lineId: line.id,
    hasHiddenText: maskedSegments.hiddenText !== '',
    onReveal: () => controller.recordLineReveal(lineIndex),
  });
  const segments = isRevealed ? splitLineSegments(line.text, 'show', rowState) : maskedSegments;
  const description = `${[character.name, ...parentheticals].join(' ')}: ${describeSegments(segments)}`;
  const currentStyle = { backgroundColor: colors.surface, borderColor: isMine ? colors.accent : colors.inputBorder };
  const rowStyle = [styles.row, isContinuation && styles.continuation, isCurrent && currentStyle];

  // `Touchable` would dim the line that a hold reveals.
  return (
    <Pressable
      role="button"
      aria-label={isCurrent ? `Current line, ${description}` : description}
      accessibilityHint={advancesOnPress ? 'Moves to the next line' : 'Starts from this line'}
      onPress={() => (advancesOnPress ? controller.moveForward() : controller.playFromLine(lineIndex))}
      style={({ pressed }) => [rowStyle, pressed && !isRevealed && { backgroundColor: colors.control }]}
      {...revealProps}
    >
      {!isContinuation && <CharacterLabel character={character} isMine={isMine} />}
      {parentheticals.length > 0 && (
        <AppText variant="stageDirection" color="mutedText">
          {parentheticals.join(' ')}
        </AppText>
      )}
      {isMine ? (
        <ActorLineText segments={segments} nativeID={isDue ? 'current-actor-line' : undefined} />
      ) : (
        <AppText variant="largeDialogue" color={isPast ? 'mutedText' : 'text'}>
          {line.text}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, padding: SPACING.md, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.md },
  continuation: { paddingTop: SPACING.xs },
});
