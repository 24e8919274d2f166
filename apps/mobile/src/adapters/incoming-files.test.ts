import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';
import { createScriptedPickerModule, LOCAL_COPY_URI } from '../../test/scripted-picker-module';
import { createIncomingFiles } from './incoming-files';

const CONTENT_URI = 'content://mail/attachments/7';
const OPENED_URL = Platform.select({ ios: 'file:///Documents/Inbox/Mara%20sides.pdf', android: CONTENT_URI });
const SHARE_URL = 'rehearsalreader://expo-sharing';
const EXPECTED_FILE = { uri: LOCAL_COPY_URI, fileName: 'Mara sides.pdf' };

function createFixture({ platformName = Platform.OS, launchUrl = null } = {}) {
  const sharedPayloads = [];
  const linking = { addEventListener: jest.fn(), getInitialURL: async () => launchUrl };
  const sharingModule = {
    getSharedPayloads: jest.fn(() => [...sharedPayloads]),
    clearSharedPayloads: () => sharedPayloads.splice(0),
  };
  const pickerModule = createScriptedPickerModule();
  const deviceSupport = { getDisplayName: jest.fn(async () => 'Mara sides.pdf') };
  const listener = { onFile: jest.fn(), onFailure: jest.fn() };
  const incomingFiles = createIncomingFiles({ linking, sharingModule, pickerModule, deviceSupport, platformName });

  async function subscribeListener() {
    const unsubscribe = incomingFiles.subscribeToFiles(listener);
    await flushPromises();
    return unsubscribe;
  }

  async function emitUrl(url) {
    linking.addEventListener.mock.lastCall[1]({ url });
    await flushPromises();
  }

  return { sharedPayloads, sharingModule, pickerModule, deviceSupport, listener, subscribeListener, emitUrl };
}

test('delivers the file that launched the app once across subscriptions', async () => {
  const { listener, subscribeListener } = createFixture({ launchUrl: OPENED_URL });

  await subscribeListener();
  await subscribeListener();

  expect(listener.onFile.mock.calls).toEqual([[EXPECTED_FILE]]);
});

test('delivers a file each time that the user opens it in the running app', async () => {
  const { listener, subscribeListener, emitUrl } = createFixture();
  await subscribeListener();

  await emitUrl(OPENED_URL);
  await emitUrl(OPENED_URL);

  expect(listener.onFile.mock.calls).toEqual([[EXPECTED_FILE], [EXPECTED_FILE]]);
});

test('queues a file that arrives between two subscriptions', async () => {
  const { listener, subscribeListener, emitUrl } = createFixture();
  const unsubscribe = await subscribeListener();
  unsubscribe();

  await emitUrl(OPENED_URL);
  expect(listener.onFile).not.toHaveBeenCalled();

  await subscribeListener();
  expect(listener.onFile).toHaveBeenCalledTimes(1);
});

test('reports a file that cannot be copied', async () => {
  const { pickerModule, listener, subscribeListener } = createFixture({ launchUrl: OPENED_URL });
  pickerModule.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'Permission denied' }]);

  await subscribeListener();

  expect(listener.onFailure).toHaveBeenCalledTimes(1);
});

test('does not read share payloads on iOS, where the call throws', async () => {
  const { sharingModule, subscribeListener } = createFixture({ platformName: 'ios' });

  await subscribeListener();

  expect(sharingModule.getSharedPayloads).not.toHaveBeenCalled();
});

describe('on Android', () => {
  test('delivers the SEND intent that launched the app once', async () => {
    const { sharedPayloads, listener, subscribeListener } = createFixture({
      platformName: 'android',
      launchUrl: SHARE_URL,
    });
    sharedPayloads.push({ value: CONTENT_URI });

    await subscribeListener();
    await subscribeListener();

    expect(listener.onFile.mock.calls).toEqual([[EXPECTED_FILE]]);
  });

  test('delivers a SEND intent to the running app', async () => {
    const { sharedPayloads, listener, subscribeListener, emitUrl } = createFixture({ platformName: 'android' });
    await subscribeListener();

    sharedPayloads.push({ value: CONTENT_URI });
    await emitUrl(SHARE_URL);

    expect(listener.onFile.mock.calls).toEqual([[EXPECTED_FILE]]);
  });

  test('uses a default name when the provider reports none', async () => {
    const { deviceSupport, listener, subscribeListener } = createFixture({
      platformName: 'android',
      launchUrl: CONTENT_URI,
    });
    deviceSupport.getDisplayName.mockRejectedValue(new Error('Unknown column'));

    await subscribeListener();

    expect(listener.onFile).toHaveBeenCalledWith({ uri: LOCAL_COPY_URI, fileName: 'Sides.pdf' });
  });

  test('does not copy a file URI', async () => {
    const { pickerModule, subscribeListener } = createFixture({
      platformName: 'android',
      launchUrl: 'file:///files/take.mp4',
    });

    await subscribeListener();

    expect(pickerModule.keepLocalCopy).not.toHaveBeenCalled();
  });
});
