import { screen } from '@testing-library/react-native';
import { answerDialog, pressButton } from '../../../../test/app-driver';
import { getPendingText } from '../../../../test/rehearsal-driver';
import { addSlate, filmSlate, moveSlider, openExportWithOneTake, reopenExport } from '../../../../test/export-driver';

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
