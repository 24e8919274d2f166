import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../ui/AppText';
import { Touchable } from '../../../ui/Touchable';
import type { RehearsalController } from '../../rehearsal/rehearsal-controller';
import { useRehearsalView } from '../../rehearsal/use-rehearsal-view';
import { overlayStyles } from '../camera/overlay-styles';
import { RecordingProgress, RecordingTimer } from '../camera/RecordingStatus';
import { Prompter } from '../prompter/Prompter';
import { hasReachedKnownEnd } from '../recording/record-with-reader';
import type { RecordingController } from '../recording/recording-controller';
import { useSelfTapeSettings } from '../self-tape-settings';
import type { TakePlan } from './take-plan';
import { describeCueMode, describeTurn } from './take-status';

interface TakeOverlayProps {
  controller: RecordingController;
  reader: RehearsalController;
  plan: TakePlan;
  lastTurnLineIndex: number;
}

/** Says whose turn it is. During the actor's turn, its accessibility label is the line that is due. */
function TurnChip({ reader, plan }: Pick<TakeOverlayProps, 'reader' | 'plan'>): ReactElement | null {
  const turnText = useRehearsalView(reader, (view) => describeTurn(view, hasReachedKnownEnd(reader)));
  const dueLine = useRehearsalView(reader, ({ phase, currentLineIndex }) =>
    phase === 'actorTurn' ? plan.lines[currentLineIndex] : undefined,
  );

  if (turnText === null) return null;
  return (
    <View
      accessible
      role="status"
      id={dueLine && 'current-actor-line'}
      aria-label={dueLine?.text}
      style={overlayStyles.chip}
    >
      <AppText variant="title" color={dueLine ? 'accentText' : 'text'} style={overlayStyles.chipText}>
        {turnText}
      </AppText>
    </View>
  );
}

/** What the actor sees from the countdown until the take is saved. A tap on the picture advances the reader. */
export function TakeOverlay({ controller, reader, plan, lastTurnLineIndex }: TakeOverlayProps): ReactElement {
  const [{ isPrompterVisible }] = useSelfTapeSettings();
  const isRecording = useStore(controller.store, ({ phase }) => phase === 'recording');
  const cueModeText = useRehearsalView(reader, describeCueMode);
  // A tap on the last turn would finish the run, and the automatic stop would then cut that turn short.
  const canAdvance = useRehearsalView(
    reader,
    ({ phase, currentLineIndex }) => phase !== 'ready' && currentLineIndex < lastTurnLineIndex,
  );

  if (!isRecording) return <RecordingProgress controller={controller} />;
  return (
    <View style={[overlayStyles.fill, overlayStyles.content]}>
      <View style={overlayStyles.fill}>
        {isPrompterVisible && <Prompter reader={reader} plan={plan} />}
        {canAdvance && (
          <Touchable label="Next line" onPress={() => reader.moveForward()} style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View style={overlayStyles.row}>
        <RecordingTimer />
        <TurnChip reader={reader} plan={plan} />
        <View style={overlayStyles.chip}>
          <AppText variant="caption" style={overlayStyles.chipText}>
            {cueModeText}
            {canAdvance && (
              <AppText variant="caption" color="mutedText">
                {'\n'}Tap to advance
              </AppText>
            )}
          </AppText>
        </View>
      </View>
    </View>
  );
}
