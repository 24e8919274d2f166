import { act, screen } from '@testing-library/react-native';
import { advanceTime, launchSignedInApp } from '../app-driver';
import { finishUtterance, getPendingText, openRehearsal, speakTurn, speakWords } from '../rehearsal-driver';

const ACTOR_TURNS = [
  'I left my father on the last train from the coast',
  "He's in a cookie tin",
  'Yes',
  "It was an accident you can't think I would actually",
  "He gets sick going backwards I'm supposed to scatter him off the pier I get as far as the railing and then I buy 2 tickets home",
  "If he's only lost somebody calls to say they found him",
];

describe('acceptance check 2: a free user rehearses the demo scene', () => {
  test("speaks the next line after the pause that follows the actor's line", async () => {
    const phone = await launchSignedInApp();
    await openRehearsal('Lost Property');
    await finishUtterance(phone);

    await speakWords(phone, ACTOR_TURNS[0]);
    const textBeforePause = getPendingText(phone);
    await advanceTime(phone, 500);

    expect(textBeforePause).toBeNull();
    expect(getPendingText(phone)).toBe('Missing persons is upstairs.');
  });

  test('reaches the end of the scene offline, with no tap', async () => {
    const phone = await launchSignedInApp();
    await act(async () => phone.networkMonitor.setOnline(false));
    await openRehearsal('Lost Property');

    for (const turnText of ACTOR_TURNS) {
      await finishUtterance(phone);
      await speakTurn(phone, turnText);
    }
    await finishUtterance(phone);

    expect(screen.getByRole('heading', { name: 'End of scene' })).toBeOnTheScreen();
  });
});
