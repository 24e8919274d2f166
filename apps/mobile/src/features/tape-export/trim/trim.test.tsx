import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, typeText } from '../../../../test/app-driver';
import { speakTurn } from '../../../../test/rehearsal-driver';
import { finishReaderLine, launchTake } from '../../../../test/take-driver';
import { createTestScript } from '../../../../test/test-scripts';
import { moveSlider, openExportWithOneTake, reopenExport, runExport, shareFile } from '../../../../test/export-driver';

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
