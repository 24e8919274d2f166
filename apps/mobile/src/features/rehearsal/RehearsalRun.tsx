import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '../../ui/Screen';
import { SPACING, useTheme } from '../../ui/theme';
import type { Script, ScriptLine } from '../scripts/script';
import { HideModeControl } from './controls/HideModeControl';
import { RehearsalControls } from './controls/RehearsalControls';
import { RunSummary } from './controls/RunSummary';
import { PromptedLineList } from './line-list/PromptedLineList';
import { RehearsalLineList } from './line-list/RehearsalLineList';
import { playsLoop, playsWholeTurns, selectPracticeLines } from './practice/practice-plan';
import { PracticeBar } from './practice/PracticeBar';
import type { Practice } from './practice/use-practice';
import { useReaderConfiguration } from './reader-configuration';
import { RecognitionBanner } from './RecognitionBanner';
import type { SpeechCapabilities } from './speech-capabilities';
import { useRehearsalController } from './use-rehearsal-controller';
import { useRehearsalHistory } from './use-rehearsal-history';
import { useRehearsalView } from './use-rehearsal-view';
import { VoiceBanner } from './VoiceBanner';

interface RehearsalRunProps {
  script: Script;
  sceneLines: ScriptLine[];
  practice: Practice;
  nextSceneId: string | null;
  speech: { capabilities: SpeechCapabilities; reloadCapabilities: () => void };
  /** False in the background, and while a sheet or another screen covers the run. */
  isVisible: boolean;
}

/** The rehearsal of one scene with one choice of roles and one practice plan. */
export function RehearsalRun(props: RehearsalRunProps): ReactElement {
  const { script, sceneLines, practice, nextSceneId, speech, isVisible } = props;
  const { myCharacterIds } = script;
  const { plan } = practice;
  const { colors } = useTheme();
  const lines = useMemo(
    () => selectPracticeLines(sceneLines, myCharacterIds, plan),
    [sceneLines, myCharacterIds, plan],
  );
  // The whole scene determines the voices, so that a character keeps its voice in every plan.
  const configuration = useReaderConfiguration(script, sceneLines, speech.capabilities);
  const isLooping = playsLoop(plan);
  const controller = useRehearsalController({ lines, myCharacterIds, isLooping, configuration, isVisible });
  const isFinished = useRehearsalView(controller, ({ phase }) => phase === 'finished');
  useRehearsalHistory(script.id, controller, { savesDurations: playsWholeTurns(plan) });

  const summary = <RunSummary controller={controller} practice={practice} nextSceneId={nextSceneId} />;
  if (isFinished && controller.getSummary().promptedLineIds.length > 0) {
    return (
      <Screen footer={summary}>
        <PromptedLineList controller={controller} lines={lines} />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false} footer={isFinished ? summary : <RehearsalControls controller={controller} />}>
      <ScrollView alwaysBounceVertical={false} style={styles.header} contentContainerStyle={styles.headerContent}>
        <RecognitionBanner controller={controller} {...speech} />
        <VoiceBanner capabilities={speech.capabilities} hasVoice={configuration.voiceAssignment !== null} />
        <HideModeControl scriptId={script.id} />
        <PracticeBar sceneLines={sceneLines} practice={practice} />
      </ScrollView>
      <View style={[styles.list, { borderTopColor: colors.separator }]}>
        <RehearsalLineList controller={controller} script={script} lines={lines} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // With large text, the banners scroll and leave half of the height to the script.
  header: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  headerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  list: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth },
});
