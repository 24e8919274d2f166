import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, type Platform } from 'react-native';
import type * as VisionCamera from 'react-native-vision-camera';
import { BIT_RATE_BY_RESOLUTION, type Camera, type CameraViewProps, type LensEdge } from '../services/camera';
import type { Clock } from '../services/clock';
import { createVideoRecorder } from './video-recorder';

const FRAMES_PER_SECOND = 30;

type CameraModule = Pick<
  typeof VisionCamera,
  'Camera' | 'CommonDynamicRanges' | 'CommonResolutions' | 'useOrientation' | 'useVideoOutput'
>;

interface CameraSessionProps extends CameraViewProps {
  cameraModule: CameraModule;
  clock: Clock;
}

// Memoized because each render of the library's view sets the orientation of the output, also during a recording.
const CameraSession = memo(function CameraSession(props: CameraSessionProps): ReactElement {
  const { cameraModule, clock, position, resolution, onRecorderChange, onError } = props;
  const { CommonDynamicRanges, CommonResolutions } = cameraModule;
  const videoOutput = cameraModule.useVideoOutput({
    targetResolution: resolution === '1080p' ? CommonResolutions.FHD_16_9 : CommonResolutions.HD_16_9,
    targetBitRate: BIT_RATE_BY_RESOLUTION[resolution],
    enableAudio: true,
    // An iOS recording in MP4 is reported to lose its audio after 10 s. Android ignores this option.
    fileType: 'mov',
  });
  const recorder = useMemo(() => createVideoRecorder(videoOutput, clock), [videoOutput, clock]);
  const isInterruptedRef = useRef(false);

  useEffect(() => () => onRecorderChange(null), [onRecorderChange]);

  function setInterrupted(isInterrupted: boolean): void {
    isInterruptedRef.current = isInterrupted;
    onRecorderChange(isInterrupted ? null : recorder);
  }

  return (
    <cameraModule.Camera
      isActive
      device={position}
      outputs={[videoOutput]}
      // H.264 needs 8-bit frames. Without the bias, the preview's resolution takes priority over the recording's.
      constraints={[
        { videoDynamicRange: CommonDynamicRanges.ANY_SDR },
        { fps: FRAMES_PER_SECOND },
        { resolutionBias: videoOutput },
      ]}
      mirrorMode="off"
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
      // A session that starts while a call holds the microphone would record no audio.
      onStarted={() => onRecorderChange(isInterruptedRef.current ? null : recorder)}
      onStopped={() => onRecorderChange(null)}
      onInterruptionStarted={() => setInterrupted(true)}
      onInterruptionEnded={() => setInterrupted(false)}
      onError={() => onError()}
    />
  );
});

export function createCamera(
  cameraModule: CameraModule,
  platform: Pick<typeof Platform, 'OS' | 'Version'>,
  clock: Clock,
): Camera {
  const isIos = platform.OS === 'ios';

  function useLensEdge(): LensEdge {
    const orientation = cameraModule.useOrientation('interface');
    if (orientation !== 'left' && orientation !== 'right') return 'top';
    if (isIos) return orientation;
    // The library reports Android's ROTATION_90, in which the top of the phone is on the left, as `right`.
    return orientation === 'right' ? 'left' : 'right';
  }

  return {
    useLensEdge,
    fileExtension: isIos ? 'mov' : 'mp4',
    osVersion: `${platform.OS} ${platform.Version}`,
    // iOS emits no `onStarted` after a reconfiguration, so each configuration gets a session of its own.
    CameraView: (props) => (
      <CameraSession key={props.position + props.resolution} {...props} cameraModule={cameraModule} clock={clock} />
    ),
  };
}
