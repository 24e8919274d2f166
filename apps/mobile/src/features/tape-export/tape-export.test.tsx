import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  findDialog,
  navigateBack,
  pressButton,
  pressControl,
  restartApp,
  typeText,
  waitForRequests,
} from '../../../test/app-driver';
import { openSelfTape, recordTake } from '../../../test/take-driver';
import { createTestScript } from '../../../test/test-scripts';
import { setSubscriptionExpiry } from '../../../test/test-server';
import {
  addSlate,
  openExport,
  openExportWithOneTake,
  openExportWithTwoScenes,
  openScript,
  reopenExport,
  runExport,
  shareFile,
} from '../../../test/export-driver';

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
