import { createPermissions } from './permissions';

const PERMISSION_NAMES = ['microphone', 'speechRecognition', 'camera'];

function createPermissionsGranting(grantedName) {
  const createResponder = (permissionName) => async () => ({ granted: permissionName === grantedName });
  const recognitionModule = {
    getMicrophonePermissionsAsync: createResponder('microphone'),
    requestMicrophonePermissionsAsync: createResponder('microphone'),
    getSpeechRecognizerPermissionsAsync: createResponder('speechRecognition'),
    requestSpeechRecognizerPermissionsAsync: createResponder('speechRecognition'),
  };
  const cameraModule = {
    cameraPermissionStatus: grantedName === 'camera' ? 'authorized' : 'denied',
    requestCameraPermission: async () => grantedName === 'camera',
  };
  return createPermissions(recognitionModule, cameraModule, {});
}

describe.each(['hasPermission', 'requestPermission'])('%s', (methodName) => {
  test.each(PERMISSION_NAMES)('reports %s independently of the other permissions', async (grantedName) => {
    const permissions = createPermissionsGranting(grantedName);

    const results = await Promise.all(PERMISSION_NAMES.map((name) => permissions[methodName](name)));

    expect(PERMISSION_NAMES.filter((_name, index) => results[index])).toEqual([grantedName]);
  });
});
