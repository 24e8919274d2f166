import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../ui/AppText';
import { useReaderConfiguration } from '../../rehearsal/reader-configuration';
import type { RehearsalController } from '../../rehearsal/rehearsal-controller';
import type { SpeechCapabilities } from '../../rehearsal/speech-capabilities';
import { useRehearsalView } from '../../rehearsal/use-rehearsal-view';
import type { Script } from '../../scripts/script';
import { CameraStage } from '../camera/CameraStage';
import { ControlBar } from '../camera/ControlBar';
import { overlayStyles } from '../camera/overlay-styles';
import { RecordingProgress, RecordingTimer } from '../camera/RecordingStatus';
import { useRecordingController } from '../recording/use-recording-controller';
import { selectSoundCheckText } from './sound-check-text';
import { SoundCheckIntroduction } from './SoundCheckIntroduction';
import { SoundCheckReview, type SoundCheckCallbacks } from './SoundCheckReview';
import { useSoundCheckRecording } from './use-sound-check-recording';

interface SoundCheckProps extends SoundCheckCallbacks {
  script: Script;
  capabilities: SpeechCapabilities;
  onSkip: () => void;
}

function SentencePrompt({ reader, sentence }: { reader: RehearsalController; sentence: string }): ReactElement {
  const isActorTurn = useRehearsalView(reader, ({ phase }) => phase === 'actorTurn');

  return (
    <ScrollView bounces={false} style={overlayStyles.fill} contentContainerStyle={overlayStyles.content}>
      <View style={overlayStyles.panel}>
        <AppText variant="title" color={isActorTurn ? 'accentText' : 'mutedText'}>
          {isActorTurn ? 'Now say:' : 'After the reader, say:'}
        </AppText>
        <AppText variant="display" id={isActorTurn ? 'current-actor-line' : undefined}>
          {sentence}
        </AppText>
      </View>
      <View style={overlayStyles.fill} />
      <View style={overlayStyles.row}>
        <RecordingTimer />
      </View>
    </ScrollView>
  );
}

/** Tests whether this phone records both voices while the recognizer listens. */
export function SoundCheck({ script, capabilities, onSkip, ...callbacks }: SoundCheckProps): ReactElement {
  const controller = useRecordingController();
  const configuration = useReaderConfiguration(script, script.lines, capabilities);
  const [text] = useState(() => selectSoundCheckText(script, capabilities.recognitionLocale));
  const { activeReader, video, recordVideo } = useSoundCheckRecording(controller, configuration, text);
  const isRecording = useStore(controller.store, ({ phase }) => phase === 'recording');

  if (video) return <SoundCheckReview video={video} {...callbacks} />;
  return (
    <CameraStage controller={controller}>
      {activeReader ? (
        <>
          {isRecording ? (
            <SentencePrompt reader={activeReader} sentence={text.actorText} />
          ) : (
            <RecordingProgress controller={controller} />
          )}
          <ControlBar controller={controller} onRecord={null} />
        </>
      ) : (
        <SoundCheckIntroduction
          controller={controller}
          hasVoice={configuration.voiceAssignment !== null}
          recognitionStatus={capabilities.recognitionStatus}
          onStart={() => void recordVideo()}
          onSkip={onSkip}
        />
      )}
    </CameraStage>
  );
}
