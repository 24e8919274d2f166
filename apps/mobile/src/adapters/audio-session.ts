import type { ExpoSpeechRecognitionModule, SetCategoryOptions } from 'expo-speech-recognition';
import type { PlatformOSType } from 'react-native';
import type { DeviceSupportModule } from '../../modules/device-support';
import type { AudioMode, AudioSession } from '../services/audio-session';

// Each entry sets `mode`, because the library's default, `measurement`, makes the reader very quiet.
export const IOS_AUDIO_CATEGORIES: Record<AudioMode, Required<SetCategoryOptions>> = {
  playback: { category: 'playback', mode: 'default', categoryOptions: [] },
  rehearsal: {
    category: 'playAndRecord',
    mode: 'default',
    categoryOptions: ['defaultToSpeaker', 'allowBluetooth', 'allowBluetoothA2DP'],
  },
  recording: { category: 'playAndRecord', mode: 'videoRecording', categoryOptions: ['defaultToSpeaker'] },
};

export function createAudioSession(
  recognitionModule: Pick<typeof ExpoSpeechRecognitionModule, 'setCategoryIOS'>,
  deviceSupport: Pick<DeviceSupportModule, 'addListener' | 'isCallActive'>,
  platformName: PlatformOSType,
): AudioSession {
  return {
    setMode(audioMode) {
      if (platformName !== 'ios') return;
      try {
        recognitionModule.setCategoryIOS(IOS_AUDIO_CATEGORIES[audioMode]);
      } catch (error) {
        // iOS can refuse during a call. The recognizer and the camera then report their own failure to start.
        console.warn(`setCategoryIOS failed for audioMode ${audioMode}`, error);
      }
    },

    isMicrophoneSilenced: () => platformName === 'android' && deviceSupport.isCallActive(),

    subscribeToInterruptions(onInterrupted) {
      const subscription = deviceSupport.addListener('audioInterrupted', () => onInterrupted());
      return () => subscription.remove();
    },
  };
}
