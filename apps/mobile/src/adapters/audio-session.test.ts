import { createAudioSession } from './audio-session';

afterEach(() => jest.restoreAllMocks());

test('sets the iOS category that ignores the silent switch for playback', () => {
  const setCategoryIOS = jest.fn();

  createAudioSession({ setCategoryIOS }, {}, 'ios').setMode('playback');

  expect(setCategoryIOS).toHaveBeenCalledWith({ category: 'playback', mode: 'default', categoryOptions: [] });
});

test('sets no category on Android', () => {
  const setCategoryIOS = jest.fn();

  createAudioSession({ setCategoryIOS }, {}, 'android').setMode('playback');

  expect(setCategoryIOS).not.toHaveBeenCalled();
});

test('does not throw when iOS refuses the category', () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const setCategoryIOS = () => {
    throw new Error('insufficientPriority');
  };

  expect(() => createAudioSession({ setCategoryIOS }, {}, 'ios').setMode('rehearsal')).not.toThrow();
});

test('reports a native interruption', () => {
  const addListener = jest.fn();
  const onInterrupted = jest.fn();
  createAudioSession({}, { addListener }, 'android').subscribeToInterruptions(onInterrupted);

  addListener.mock.lastCall[1]();

  expect(onInterrupted).toHaveBeenCalledTimes(1);
});

test.each([
  ['android', true],
  ['ios', false],
])('on %s during a call, isMicrophoneSilenced returns %s', (platformName, expectedResult) => {
  const audioSession = createAudioSession({}, { isCallActive: () => true }, platformName);

  expect(audioSession.isMicrophoneSilenced()).toBe(expectedResult);
});
