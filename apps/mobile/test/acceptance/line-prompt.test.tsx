import { launchSignedInApp, pressButton } from '../app-driver';
import { finishUtterance, getPendingText, openRehearsal } from '../rehearsal-driver';
import { createTestScript } from '../test-scripts';

async function openActorTurn() {
  const phone = await launchSignedInApp({ isSubscriber: true, scripts: [createTestScript()] });
  await openRehearsal('The Boathouse');
  await finishUtterance(phone);
  return phone;
}

describe('acceptance check 7: a silent subscriber taps Line', () => {
  test('speaks the next five words on the first tap', async () => {
    const phone = await openActorTurn();

    await pressButton('Line');

    expect(getPendingText(phone)).toBe('I came back because you');
  });

  test('speaks the whole line on the second tap', async () => {
    const phone = await openActorTurn();
    await pressButton('Line');
    await finishUtterance(phone);

    await pressButton('Line');

    expect(getPendingText(phone)).toBe('I came back because you kept the key to the boathouse all winter.');
  });
});
