import { act, screen } from '@testing-library/react-native';
import { advanceTime, answerDialog, pressButton } from '../../../../test/app-driver';
import { speakTurn } from '../../../../test/rehearsal-driver';
import {
  COUNTDOWN_MS,
  createSelfTapePhone,
  finishReaderLine,
  launchSelfTape,
  startTake,
} from '../../../../test/take-driver';

const SENTENCE = 'I know my lines and I am ready to go.';

async function openSoundCheck() {
  return launchSelfTape(await createSelfTapePhone({ soundCheck: null }));
}

async function startSoundCheck(phone) {
  await pressButton('Start sound check');
  await advanceTime(phone, COUNTDOWN_MS);
}

async function recordSoundCheck(recognizedText) {
  const phone = await openSoundCheck();
  await startSoundCheck(phone);
  await finishReaderLine(phone);
  await speakTurn(phone, recognizedText);
  await advanceTime(phone, 10_000);
  return phone;
}

test.each([
  { recognizedText: SENTENCE, answer: 'Yes, both', expectedMode: 'Listening for cues' },
  { recognizedText: SENTENCE, answer: 'No', expectedMode: 'Timed cues' },
  { recognizedText: '', answer: 'Yes, both', expectedMode: 'Timed cues' },
])('transcript "$recognizedText" and answer "$answer" select $expectedMode', async (testCase) => {
  await recordSoundCheck(testCase.recognizedText);

  await pressButton(testCase.answer);
  await pressButton('Continue');

  expect(screen.getByText(testCase.expectedMode)).toBeOnTheScreen();
});

test('plays the recording with the camera and the recognizer stopped', async () => {
  const phone = await recordSoundCheck(SENTENCE);

  expect(phone.videoPlayer.mountedUris.size).toBe(1);
  expect(phone.camera.getViewProps()).toBeNull();
  expect(phone.speechRecognizer.getActiveOptions()).toBeNull();
});

test('deletes its recording afterwards', async () => {
  const phone = await recordSoundCheck(SENTENCE);

  await pressButton('Yes, both');
  await pressButton('Continue');

  expect(phone.fileSystem.listPaths()).toEqual([]);
});

test('after Skip, a take leaves the microphone to the camera', async () => {
  const phone = await openSoundCheck();

  await pressButton('Skip');
  await startTake(phone);

  expect(phone.camera.getActiveRecording()).not.toBeNull();
  expect(phone.speechRecognizer.getActiveOptions()).toBeNull();
});

test('names the cause when the phone cannot recognize speech', async () => {
  const phone = await createSelfTapePhone({ soundCheck: null });
  phone.permissions.setStatus('speechRecognition', 'denied');

  await launchSelfTape(phone);

  expect(screen.getByText(/Speech recognition is off/)).toBeOnTheScreen();
});

test('warns that the reader will be silent on a phone with no voice', async () => {
  const phone = await createSelfTapePhone({ soundCheck: null });
  phone.speechSynthesizer.setVoices([]);

  await launchSelfTape(phone);

  expect(screen.getByText(/The reader will be silent/)).toBeOnTheScreen();
});

test('can be started again after a call', async () => {
  const phone = await openSoundCheck();
  await startSoundCheck(phone);
  await act(async () => phone.audioSession.emitInterruption());
  await answerDialog(phone, 'OK');

  await startSoundCheck(phone);

  expect(phone.camera.getActiveRecording()).not.toBeNull();
});

test('is offered again after an OS update', async () => {
  const phone = await createSelfTapePhone();
  phone.camera.osVersion = 'fake 2';

  await launchSelfTape(phone);

  expect(screen.getByRole('heading', { name: 'Sound check' })).toBeOnTheScreen();
});

test('skipping a repeat keeps the earlier pass', async () => {
  await launchSelfTape();

  await pressButton('Self-tape settings');
  await pressButton('Sound check, Passed');
  await pressButton('Skip');

  expect(screen.getByText('Listening for cues')).toBeOnTheScreen();
});
