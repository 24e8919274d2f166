import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACING, useTheme } from '../../ui/theme';
import type { Script, ScriptLine } from '../scripts/script';
import { useReaderConfiguration } from './reader-configuration';
import { RecognitionBanner } from './RecognitionBanner';
import { HIDE_MODE_OPTIONS } from './rehearsal-settings';
import { RehearsalControls } from './controls/RehearsalControls';
import { RehearsalLineList } from './line-list/RehearsalLineList';
import { RunSummary } from './controls/RunSummary';
import { useScriptSettings, useScriptSettingsUpdate } from './settings-store';
import type { SpeechCapabilities } from './speech-capabilities';
import { useRehearsalController } from './use-rehearsal-controller';
import { useRehearsalHistory } from './use-rehearsal-history';
import { useRehearsalView } from './use-rehearsal-view';
import { VoiceBanner } from './VoiceBanner';

interface RehearsalRunProps {
  script: Script;
  lines: ScriptLine[];
  nextSceneId: string | null;
  capabilities: SpeechCapabilities;
  reloadCapabilities: () => void;
  /** False while a sheet or another screen covers the run. */
  isVisible: boolean;
}

/** The rehearsal of one scene with one choice of roles. */
export function RehearsalRun({
  script,
  lines,
  nextSceneId,
  capabilities,
  reloadCapabilities,
  isVisible,
}: RehearsalRunProps): ReactElement {
  const { colors } = useTheme();
  const { hideMode } = useScriptSettings(script.id);
  const updateSettings = useScriptSettingsUpdate(script.id);
  const configuration = useReaderConfiguration(script, lines, capabilities);
  const controller = useRehearsalController({ lines, myCharacterIds: script.myCharacterIds, configuration, isVisible });
  const isFinished = useRehearsalView(controller, ({ phase }) => phase === 'finished');
  useRehearsalHistory(script.id, controller);

  const footer = isFinished ? (
    <RunSummary summary={controller.getSummary()} nextSceneId={nextSceneId} onRestart={() => controller.restartRun()} />
  ) : (
    <RehearsalControls controller={controller} />
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <ScrollView alwaysBounceVertical={false} style={styles.header} contentContainerStyle={styles.headerContent}>
        <RecognitionBanner
          controller={controller}
          capabilities={capabilities}
          reloadCapabilities={reloadCapabilities}
        />
        <VoiceBanner capabilities={capabilities} hasVoice={configuration.voiceAssignment !== null} />
        <SegmentedControl
          label="My lines"
          options={HIDE_MODE_OPTIONS}
          value={hideMode}
          onChange={(value) => updateSettings({ hideMode: value })}
        />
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
