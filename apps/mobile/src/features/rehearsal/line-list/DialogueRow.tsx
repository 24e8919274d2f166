import type { RehearsalView } from '@rehearsal-reader/rehearsal-engine';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { AppText } from '../../../ui/AppText';
import { RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { CharacterLabel } from '../../scripts/CharacterLabel';
import type { Character } from '../../scripts/script';
import { ActorLineText } from './ActorLineText';
import { splitLineSegments, type LineSegments } from './line-segments';
import type { RehearsalController } from '../rehearsal-controller';
import type { HideMode } from '../rehearsal-settings';
import { useRehearsalView } from '../use-rehearsal-view';

interface DialogueRowProps {
  controller: RehearsalController;
  lineIndex: number;
  text: string;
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
  const isFinished = view.phase === 'finished';
  const isCurrent = !isFinished && lineIndex === view.currentLineIndex;
  const isDue = isCurrent && view.phase === 'actorTurn';
  return {
    isPast: isFinished || lineIndex < view.currentLineIndex,
    isCurrent,
    isDue,
    advancesOnPress: isDue && view.cueMode === 'tap',
    spokenWordCount: isCurrent ? view.spokenWordCount : 0,
    linePromptText: isCurrent ? view.linePromptText : null,
  };
}

/** Omits hidden words, so that a screen reader does not reveal them. */
function describeLine(characterName: string, { spokenText, visibleText, hiddenText }: LineSegments): string {
  return `${characterName}: ${spokenText}${visibleText}${hiddenText === '' ? '' : '(hidden)'}`;
}

export function DialogueRow({
  controller,
  lineIndex,
  text,
  character,
  isMine,
  hideMode,
}: DialogueRowProps): ReactElement {
  const { colors } = useTheme();
  const rowState = useRehearsalView(
    controller,
    useShallow((view) => selectRowState(view, lineIndex)),
  );
  const { isPast, isCurrent, isDue, advancesOnPress } = rowState;
  const segments = splitLineSegments(text, isMine && !isPast ? hideMode : 'show', rowState);
  const description = describeLine(character.name, segments);
  const currentStyle = { backgroundColor: colors.surface, borderColor: isMine ? colors.accent : colors.inputBorder };

  return (
    <Touchable
      label={isCurrent ? `Current line, ${description}` : description}
      accessibilityHint={advancesOnPress ? 'Moves to the next line' : 'Starts from this line'}
      onPress={() => (advancesOnPress ? controller.moveForward() : controller.playFromLine(lineIndex))}
      style={[styles.row, isCurrent && currentStyle]}
    >
      <CharacterLabel character={character} isMine={isMine} />
      {isMine ? (
        <ActorLineText segments={segments} nativeID={isDue ? 'current-actor-line' : undefined} />
      ) : (
        <AppText variant="largeDialogue" color={isPast ? 'mutedText' : 'text'}>
          {text}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, padding: SPACING.md, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.md },
});
