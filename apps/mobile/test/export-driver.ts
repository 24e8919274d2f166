// Records and exports takes through the UI, with the fake camera and the real export code.
import { readVideoDurationSec } from '@rehearsal-reader/video-export';
import { createMemoryFileAccess } from '@rehearsal-reader/video-export/dev/memory-file-access';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, launchApp, pressButton, pressControl, restartApp, typeText } from './app-driver';
import { createSelfTapePhone, recordTake, startTake } from './take-driver';
import { createTestScript } from './test-scripts';

const SCENES = [
  { title: 'Dock', startOrder: 1, endOrder: 2 },
  { title: 'Roof', startOrder: 3, endOrder: 5 },
];

export async function openScript(script) {
  const phone = await createSelfTapePhone({ script });
  await launchApp(phone);
  await pressButton('The Boathouse');
  return phone;
}

export async function openExport() {
  await pressButton('Export tape');
  await typeText('Your name', 'First Last');
}

export async function reopenExport(phone) {
  await restartApp(phone);
  await pressButton('The Boathouse');
  await pressButton('Export tape');
}

/** The take lasts 5 s. */
export async function openExportWithOneTake() {
  const phone = await openScript(createTestScript());
  await recordTake(phone);
  await openExport();
  return phone;
}

/** The take of Dock lasts 3 s, and that of Roof 4 s. */
export async function openExportWithTwoScenes() {
  const phone = await openScript(createTestScript({ scenes: SCENES }));
  for (const [sceneTitle, durationMs] of Object.entries({ Dock: 3000, Roof: 4000 })) {
    await pressButton(/^Scene, /);
    await pressControl('radio', sceneTitle);
    await recordTake(phone, durationMs);
  }
  await openExport();
  return phone;
}

/** Starts on the slate's camera, and ends on its review. */
export async function filmSlate(phone, durationMs) {
  await startTake(phone);
  await advanceTime(phone, durationMs);
  await pressButton('Stop');
}

/** The slate lasts 2 s. */
export async function addSlate(phone) {
  await pressButton('Record a slate');
  await filmSlate(phone, 2000);
  await pressButton('Use this slate');
}

export async function moveSlider(label, value) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'slidingComplete', value));
}

export async function runExport(phone) {
  await pressButton('Export');
  await advanceTime(phone, 0);
}

/** Resolves to the name and the real duration of the file that the recipient gets. */
export async function shareFile(phone, buttonName = 'Share') {
  await pressButton(buttonName);
  const { uri, bytes } = phone.shareSheet.deliveries.at(-1);
  const durationSec = await readVideoDurationSec(createMemoryFileAccess(new Map([[uri, bytes]])), uri);
  return { fileName: decodeURIComponent(uri.split('/').at(-1)), durationSec: Number(durationSec.toFixed(2)) };
}
