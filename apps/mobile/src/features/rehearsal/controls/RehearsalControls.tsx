import Flag from 'lucide-react-native/icons/flag';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { SPACING } from '../../../ui/theme';
import type { RehearsalController } from '../rehearsal-controller';
import { useRehearsalView } from '../use-rehearsal-view';
import { RehearsalStatus } from './RehearsalStatus';
import { ToolbarButton } from '../../../ui/ToolbarButton';

export function RehearsalControls({ controller }: { controller: RehearsalController }): ReactElement {
  const phase = useRehearsalView(controller, (view) => view.phase);
  const cueMode = useRehearsalView(controller, (view) => view.cueMode);
  const isPaused = phase === 'paused';
  const lineAction = {
    label: 'Line',
    icon: MessageSquareQuote,
    onPress: () => controller.promptLine(),
    isDisabled: phase !== 'actorTurn' && phase !== 'prompting',
  };
  const nextAction = { label: 'Next', icon: SkipForward, onPress: () => controller.moveForward(), isDisabled: false };
  const finishAction = { label: 'Finish', icon: Flag, onPress: () => controller.finishRun(), isDisabled: false };
  const phaseAction = isPaused ? finishAction : lineAction;
  const [mainAction, otherAction] = cueMode === 'tap' ? [nextAction, phaseAction] : [phaseAction, nextAction];

  return (
    <>
      <View style={styles.statusRow}>
        <RehearsalStatus controller={controller} />
        <View style={styles.mainAction}>
          <Button {...mainAction} variant={isPaused || mainAction.isDisabled ? 'secondary' : 'primary'} />
        </View>
      </View>
      <View style={styles.transportRow}>
        <ToolbarButton label="Restart" icon={RotateCcw} onPress={() => controller.restartRun()} />
        <ToolbarButton label="Back a line" icon={SkipBack} onPress={() => controller.moveBack()} />
        {isPaused ? (
          <ToolbarButton label="Resume" icon={Play} onPress={() => controller.resumeRun()} isPrimary />
        ) : (
          <ToolbarButton label="Pause" icon={Pause} onPress={() => controller.pauseRun()} />
        )}
        <ToolbarButton {...otherAction} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  mainAction: { minWidth: '38%' },
  transportRow: { flexDirection: 'row' },
});
