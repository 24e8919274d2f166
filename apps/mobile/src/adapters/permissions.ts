import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import type { Linking } from 'react-native';
import type { CameraFactory } from 'react-native-vision-camera';
import type { Permissions } from '../services/permissions';

type RecognitionPermissionModule = Pick<
  typeof ExpoSpeechRecognitionModule,
  | 'getMicrophonePermissionsAsync'
  | 'getSpeechRecognizerPermissionsAsync'
  | 'requestMicrophonePermissionsAsync'
  | 'requestSpeechRecognizerPermissionsAsync'
>;

/** Android has no speech recognition permission, and the library reports it as granted. */
export function createPermissions(
  recognitionModule: RecognitionPermissionModule,
  cameraModule: Pick<CameraFactory, 'cameraPermissionStatus' | 'requestCameraPermission'>,
  linking: Pick<typeof Linking, 'openSettings'>,
): Permissions {
  return {
    async hasPermission(permissionName) {
      switch (permissionName) {
        case 'microphone':
          return (await recognitionModule.getMicrophonePermissionsAsync()).granted;
        case 'speechRecognition':
          return (await recognitionModule.getSpeechRecognizerPermissionsAsync()).granted;
        case 'camera':
          return cameraModule.cameraPermissionStatus === 'authorized';
      }
    },

    async requestPermission(permissionName) {
      switch (permissionName) {
        case 'microphone':
          return (await recognitionModule.requestMicrophonePermissionsAsync()).granted;
        case 'speechRecognition':
          return (await recognitionModule.requestSpeechRecognizerPermissionsAsync()).granted;
        case 'camera':
          return cameraModule.requestCameraPermission();
      }
    },

    openSettings: () => void linking.openSettings(),
  };
}
