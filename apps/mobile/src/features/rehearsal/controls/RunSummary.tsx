import type { RehearsalSummary } from '@rehearsal-reader/rehearsal-engine';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRootNavigation } from '../../../app/routes';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { formatCount } from '../../../ui/format-count';
import { formatDuration } from '../../../ui/format-duration';

interface RunSummaryProps {
  summary: RehearsalSummary;
  /** Null after the last scene or the whole script. */
  nextSceneId: string | null;
  onRestart: () => void;
}

function describeRun({ runDurationMs, promptedLineIds }: RehearsalSummary): string {
  const promptedCount = promptedLineIds.length;
  const promptText = promptedCount === 0 ? 'No prompts' : `Prompted on ${formatCount(promptedCount, 'line')}`;
  return `${formatDuration(runDurationMs / 1000)} · ${promptText}`;
}

/** Replaces the controls when the run has finished. */
export function RunSummary({ summary, nextSceneId, onRestart }: RunSummaryProps): ReactElement {
  const navigation = useRootNavigation();

  return (
    <>
      <View>
        <AppText variant="title" role="heading">
          End of scene
        </AppText>
        <AppText variant="caption" color="mutedText">
          {describeRun(summary)}
        </AppText>
      </View>
      <ButtonRow>
        {nextSceneId === null ? (
          <Button label="Done" variant="secondary" onPress={() => navigation.goBack()} />
        ) : (
          <Button
            label="Next scene"
            variant="secondary"
            onPress={() => navigation.setParams({ sceneId: nextSceneId })}
          />
        )}
        <Button label="Run it again" icon={RotateCcw} onPress={onRestart} />
      </ButtonRow>
    </>
  );
}
