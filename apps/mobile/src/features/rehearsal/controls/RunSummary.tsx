import type { RehearsalSummary } from '@rehearsal-reader/rehearsal-engine';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRootNavigation } from '../../../app/routes';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { formatCount } from '../../../ui/format-count';
import { formatDuration } from '../../../ui/format-duration';
import type { Practice } from '../practice/use-practice';
import type { RehearsalController } from '../rehearsal-controller';

interface RunSummaryProps {
  controller: RehearsalController;
  practice: Practice;
  /** Null after the last scene or the whole script. */
  nextSceneId: string | null;
}

function describeRun({ runDurationMs, promptedLineIds }: RehearsalSummary): string {
  const promptedCount = promptedLineIds.length;
  const promptText = promptedCount === 0 ? 'No prompts' : `Prompted on ${formatCount(promptedCount, 'line')}`;
  return `${formatDuration(runDurationMs / 1000)} · ${promptText}`;
}

/** Replaces the controls when the run has finished. */
export function RunSummary({ controller, practice: { plan, updatePlan }, nextSceneId }: RunSummaryProps): ReactElement {
  const navigation = useRootNavigation();
  const summary = controller.getSummary();
  const { promptedLineIds } = summary;
  const isDrill = plan.drillLineIds !== null;
  const canDrill = promptedLineIds.length > 0;

  function getExitAction(): { label: string; onPress: () => void } {
    if (isDrill) return { label: 'Exit drill', onPress: () => updatePlan({ drillLineIds: null }) };
    if (nextSceneId === null) return { label: 'Done', onPress: () => navigation.goBack() };
    return { label: 'Next scene', onPress: () => navigation.setParams({ sceneId: nextSceneId }) };
  }

  return (
    <>
      <View>
        <AppText variant="title" role="heading">
          {isDrill ? 'End of drill' : 'End of scene'}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {describeRun(summary)}
        </AppText>
      </View>
      <ButtonRow>
        <Button {...getExitAction()} variant="secondary" />
        <Button
          label="Run it again"
          icon={RotateCcw}
          variant={canDrill ? 'secondary' : 'primary'}
          onPress={() => controller.restartRun()}
        />
        {canDrill && (
          <Button
            label={`Drill ${formatCount(promptedLineIds.length, 'line')}`}
            icon={Target}
            onPress={() => updatePlan({ drillLineIds: promptedLineIds })}
          />
        )}
      </ButtonRow>
    </>
  );
}
