import { readVideoDurationSec } from '@rehearsal-reader/video-export';
import { createMemoryFileAccess } from '@rehearsal-reader/video-export/dev/memory-file-access';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  answerDialog,
  findDialog,
  launchApp,
  navigateBack,
  pressButton,
  pressControl,
  restartApp,
  typeText,
  waitForRequests,
} from '../../../test/app-driver';
import { getPendingText, speakTurn } from '../../../test/rehearsal-driver';
import {
  createSelfTapePhone,
  finishReaderLine,
  launchTake,
  openSelfTape,
  recordTake,
  startTake,
} from '../../../test/take-driver';
import { createTestScript } from '../../../test/test-scripts';
import { setSubscriptionExpiry } from '../../../test/test-server';

const SCENES = [
  { title: 'Dock', startOrder: 1, endOrder: 2 },
  { title: 'Roof', startOrder: 3, endOrder: 5 },
];

async function openScript(script) {
  const phone = await createSelfTapePhone({ script });
  await launchApp(phone);
  await pressButton('The Boathouse');
  return phone;
}

async function openExport() {
  await pressButton('Export tape');
  await typeText('Your name', 'First Last');
}

async function reopenExport(phone) {
  await restartApp(phone);
  await pressButton('The Boathouse');
  await pressButton('Export tape');
}

/** The take lasts 5 s. */
async function openExportWithOneTake() {
  const phone = await openScript(createTestScript());
  await recordTake(phone);
  await openExport();
  return phone;
}

/** The take of Dock lasts 3 s, and that of Roof 4 s. */
async function openExportWithTwoScenes() {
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
async function filmSlate(phone, durationMs) {
  await startTake(phone);
  await advanceTime(phone, durationMs);
  await pressButton('Stop');
}

/** The slate lasts 2 s. */
async function addSlate(phone) {
  await pressButton('Record a slate');
  await filmSlate(phone, 2000);
  await pressButton('Use this slate');
}

async function moveSlider(label, value) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'slidingComplete', value));
}

async function runExport(phone) {
  await pressButton('Export');
  await advanceTime(phone, 0);
}

/** Resolves to the name and the real duration of the file that the recipient gets. */
async function shareFile(phone, buttonName = 'Share') {
  await pressButton(buttonName);
  const { uri, bytes } = phone.shareSheet.deliveries.at(-1);
  const durationSec = await readVideoDurationSec(createMemoryFileAccess(new Map([[uri, bytes]])), uri);
  return { fileName: decodeURIComponent(uri.split('/').at(-1)), durationSec: Number(durationSec.toFixed(2)) };
}

describe('two scenes and a slate', () => {
  let phone;

  beforeEach(async () => {
    phone = await openExportWithTwoScenes();
    await addSlate(phone);
  });

  /** A clip is identified by its size: the fake camera writes 1 MB a second. */
  async function listExportedDurationsSec() {
    const openReader = jest.spyOn(phone.fileSystem, 'openReader');
    await runExport(phone);
    return openReader.mock.calls.map(([path]) => phone.fileSystem.getByteCount(path) / 1_000_000);
  }

  test('export as one playable file', async () => {
    await runExport(phone);

    expect(await shareFile(phone)).toEqual({ fileName: 'First_Last_Mara_SelfTape.mp4', durationSec: 9 });
  });

  test('can be played before sharing', async () => {
    await runExport(phone);

    await pressButton('Play');

    expect(screen.getByText('Playing 0.0 to 9.0 s')).toBeOnTheScreen();
  });

  test('are joined in script order, after the slate, by default', async () => {
    expect(await listExportedDurationsSec()).toEqual([2, 3, 4]);
  });

  test('are joined in the chosen order', async () => {
    await pressButton('Move Roof · Take 1 earlier');
    await pressControl('radio', 'Last');

    expect(await listExportedDurationsSec()).toEqual([4, 3, 2]);
  });

  test('export as separate files', async () => {
    await pressControl('radio', 'Separate files');
    await runExport(phone);

    await pressControl('radio', 'First_Last_Mara_Scene2.mp4');

    expect(screen.getAllByRole('radio')).toHaveLength(3);
    expect(await shareFile(phone)).toEqual({ fileName: 'First_Last_Mara_Scene2.mp4', durationSec: 4 });
  });

  test('can each be left out', async () => {
    await pressControl('radio', 'No slate');
    await pressButton('Choose takes, 2 of 2');
    await pressControl('checkbox', 'Roof · Take 1');
    await pressButton('Done');

    await runExport(phone);

    expect(await shareFile(phone)).toEqual({ fileName: 'First_Last_Mara_Scene1.mp4', durationSec: 3 });
  });
});

test('takes in different formats export separately, with the reason', async () => {
  const phone = await openScript(createTestScript());
  await recordTake(phone);
  await openSelfTape();
  await pressButton('Self-tape settings');
  await pressControl('radio', /720p/);
  await pressButton('Done');
  await pressButton('Close');
  await openExport();

  await addSlate(phone);

  expect(screen.getByRole('alert')).toHaveTextContent(/“My slate” and “Take 1” can't be joined: .* resolutions/);
  expect(screen.getByText('2 MP4 files · 0:07 · about 6 MB')).toBeOnTheScreen();
});

describe('the trim', () => {
  test('is preset from the first and last line', async () => {
    const actorText = 'Somebody had to check the roof.';
    const lines = [
      ['MARA', actorText],
      ['DEV', 'And did it hold?'],
    ];
    const phone = await launchTake({ script: createTestScript({ lines }) });
    await advanceTime(phone, 5200);
    await speakTurn(phone, actorText);
    await finishReaderLine(phone);
    await advanceTime(phone, 4000);

    await pressButton('Export');

    expect(screen.getByText('0:08, trimmed from 0:13')).toBeOnTheScreen();
  });

  test('applies to an export after a restart', async () => {
    const phone = await openExportWithOneTake();
    await pressButton('Trim Take 1');
    await moveSlider('Start', 1);
    await moveSlider('End', 3.5);
    await reopenExport(phone);
    await typeText('Your name', 'First Last');

    await runExport(phone);

    expect((await shareFile(phone)).durationSec).toBe(2.5);
  });

  test('shows the frame at a moved cut', async () => {
    await openExportWithOneTake();
    await pressButton('Trim Take 1');

    await moveSlider('End', 4.5);

    expect(screen.getByText('Paused at 4.5 s')).toBeOnTheScreen();
  });

  test('plays the seconds before its end', async () => {
    await openExportWithOneTake();
    await pressButton('Trim Take 1');
    await moveSlider('End', 4.5);

    await pressButton('Play end');

    expect(screen.getByText('Playing 0.5 to 4.5 s')).toBeOnTheScreen();
  });
});

describe('the slate', () => {
  let phone;

  beforeEach(async () => {
    phone = await openExportWithOneTake();
    await addSlate(phone);
    await pressButton('My slate');
  });

  function listSlateByteCounts() {
    const slatePaths = phone.fileSystem.listPaths().filter((path) => path.includes('slate'));
    return slatePaths.map(phone.fileSystem.getByteCount);
  }

  test('is reused with its trim after a restart', async () => {
    await moveSlider('Start', 1);

    await reopenExport(phone);

    expect(screen.getByText('1 MP4 file · 0:06 · about 6 MB')).toBeOnTheScreen();
  });

  test('has an audible countdown', async () => {
    await pressButton('Record again');

    await pressButton('Record');

    expect(getPendingText(phone)).toBe('3');
  });

  test('is replaced by a new recording', async () => {
    await pressButton('Record again');
    await filmSlate(phone, 3000);

    await pressButton('Use this slate');

    expect(listSlateByteCounts()).toEqual([3_000_000]);
  });

  test('survives a discarded recording', async () => {
    await pressButton('Record again');
    await filmSlate(phone, 3000);

    await pressButton('Cancel');
    await answerDialog(phone, 'Discard');

    expect(listSlateByteCounts()).toEqual([2_000_000]);
  });

  test('and its new recording both survive a failed save', async () => {
    await pressButton('Record again');
    await filmSlate(phone, 3000);
    phone.keyValueStores.setDiskFull(true);

    await pressButton('Use this slate');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save the slate/);
    expect(listSlateByteCounts()).toEqual([2_000_000, 3_000_000]);
  });

  test('can be deleted', async () => {
    await pressButton('Delete slate');
    await answerDialog(phone, 'Delete');

    expect(screen.getByRole('button', { name: 'Record a slate' })).toBeOnTheScreen();
    expect(listSlateByteCounts()).toEqual([]);
  });
});

describe('with one take', () => {
  let phone;

  beforeEach(async () => {
    phone = await openExportWithOneTake();
  });

  test("Export asks for the actor's name", async () => {
    await typeText('Your name', ' ');

    await pressButton('Export');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter your name/);
  });

  test("the next export remembers the actor's name", async () => {
    await runExport(phone);

    await reopenExport(phone);

    expect(screen.getByLabelText('File name')).toHaveDisplayValue('First_Last_Mara_Scene1');
  });

  test('the file has the typed name', async () => {
    await typeText('File name', 'Boathouse 1/2');

    await runExport(phone);

    expect((await shareFile(phone, 'Save to Files')).fileName).toBe('Boathouse 1_2.mp4');
  });

  test('leaving asks before it discards typed text', async () => {
    await navigateBack();

    expect((await findDialog(phone)).title).toBe('Discard your changes?');
  });

  test('the size is shown before sharing', async () => {
    await runExport(phone);

    expect(screen.getByText('5 MB')).toBeOnTheScreen();
  });

  test('Export shows its progress', async () => {
    await pressButton('Export');

    expect(screen.getByRole('progressbar', { name: 'Export progress' })).toBeOnTheScreen();
  });

  test('Cancel returns to the form', async () => {
    await pressButton('Export');

    await pressButton('Cancel');
    await advanceTime(phone, 0);

    expect(screen.getByRole('button', { name: 'Export' })).toBeOnTheScreen();
  });

  test('a full disk is reported with the space to free', async () => {
    phone.fileSystem.setFreeByteCount(0);

    await runExport(phone);

    expect(screen.getByText(/Free up 25 MB/)).toBeOnTheScreen();
  });

  test('the original can be shared after a failed export', async () => {
    phone.fileSystem.setFreeByteCount(0);

    await runExport(phone);

    expect(await shareFile(phone, 'Share Take 1')).toEqual({ fileName: 'Take_1.mov', durationSec: 5 });
  });

  test.each([
    ['keeps an export after Share', 'Share', 2],
    ['deletes an export that was not shared', 'Done', 1],
  ])('the next launch %s', async (_description, buttonName, expectedFileCount) => {
    await runExport(phone);
    await pressButton(buttonName);

    await restartApp(phone);

    expect(phone.fileSystem.listPaths()).toHaveLength(expectedFileCount);
  });

  test('an export needs no subscription', async () => {
    await setSubscriptionExpiry(phone.credentials, 0);
    await reopenExport(phone);
    await typeText('Your name', 'First Last');

    await runExport(phone);

    expect((await shareFile(phone)).durationSec).toBe(5);
  });

  test('an export offers to log the audition, once', async () => {
    await runExport(phone);

    await pressButton('Log this audition');
    await pressButton('Save');
    await waitForRequests(phone);

    expect(screen.getByRole('button', { name: 'Logged in Auditions' })).toBeOnTheScreen();
  });
});
