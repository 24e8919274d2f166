import { estimateTurnDurationMs } from '@rehearsal-reader/rehearsal-engine';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../../app/services-context';
import { AppText } from '../../../ui/AppText';
import type { RehearsalController } from '../../rehearsal/rehearsal-controller';
import { useRehearsalView } from '../../rehearsal/use-rehearsal-view';
import { overlayStyles } from '../camera/overlay-styles';
import { useElapsedTimeMs } from '../camera/use-elapsed-time';
import type { TakePlan } from '../take/take-plan';
import { selectPhrases } from './prompter-phrases';
import { countRecognizedWords, listPrompterTurns, type PrompterTurn } from './prompter-turns';

const UPDATE_INTERVAL_MS = 250;
// 43 points on a 390-point screen: capitals about 5 mm high, which are legible at two metres.
const FONT_SIZE_PER_SCREEN_POINT = 0.11;

interface PrompterProps {
  reader: RehearsalController;
  plan: TakePlan;
}

function Phrases({ phrases, isActive }: { phrases: string[]; isActive: boolean }): ReactElement {
  const { camera } = useServices();
  const lensEdge = camera.useLensEdge();
  const { width, height } = useWindowDimensions();
  const fontSize = Math.min(width, height) * FONT_SIZE_PER_SCREEN_POINT;

  return (
    <View style={[overlayStyles.panel, styles.phrases, stylesByLensEdge[lensEdge]]}>
      {phrases.map((phrase, phraseIndex) => (
        <AppText
          key={phraseIndex}
          variant="display"
          color={isActive ? 'text' : 'mutedText'}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {phrase}
        </AppText>
      ))}
    </View>
  );
}

/** Mount it when the actor's turn starts. */
function ActiveTurn({ reader, plan, turn }: PrompterProps & { turn: PrompterTurn }): ReactElement {
  const { previousTurnDurationsMs, configuration } = plan;
  const timedDurationMs = estimateTurnDurationMs(turn.lines, {
    previousTurnDurationsMs,
    settings: configuration.settings,
  });
  const elapsedMs = useElapsedTimeMs(UPDATE_INTERVAL_MS);
  const isTimed = useRehearsalView(reader, ({ cueMode }) => cueMode === 'timed');
  const recognizedWordCount = useRehearsalView(reader, (view) => countRecognizedWords(turn, view));
  const timedWordCount = isTimed ? Math.floor((turn.words.length * elapsedMs) / timedDurationMs) : 0;

  return <Phrases isActive phrases={selectPhrases(turn, Math.max(recognizedWordCount, timedWordCount))} />;
}

/** Shows the actor's next few words beside the lens. While the reader speaks, it shows the start of the next turn. */
export function Prompter({ reader, plan }: PrompterProps): ReactElement | null {
  const turns = useMemo(() => listPrompterTurns(plan.lines, plan.myCharacterIds), [plan.lines, plan.myCharacterIds]);
  const phase = useRehearsalView(reader, (view) => view.phase);
  const turn = useRehearsalView(reader, (view) =>
    turns.find(({ endLineIndex }) => endLineIndex >= view.currentLineIndex),
  );

  if (!turn) return null;
  // A timed cue can finish the run while the actor still needs the last words.
  if (phase === 'finished') return <Phrases isActive={false} phrases={selectPhrases(turn, turn.words.length)} />;
  if (phase !== 'actorTurn' && phase !== 'prompting')
    return <Phrases isActive={false} phrases={selectPhrases(turn, 0)} />;
  return <ActiveTurn key={turn.startLineIndex} reader={reader} plan={plan} turn={turn} />;
}

const styles = StyleSheet.create({
  // With no gap, a phrase that wraps keeps the spacing of the other rows.
  phrases: { gap: 0 },
});

const stylesByLensEdge = StyleSheet.create({
  top: { alignSelf: 'stretch' },
  left: { alignSelf: 'flex-start', marginVertical: 'auto', maxWidth: '75%' },
  right: { alignSelf: 'flex-end', marginVertical: 'auto', maxWidth: '75%' },
});
