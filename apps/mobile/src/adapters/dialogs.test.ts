import { createDialogs } from './dialogs';

test.each([
  ['confirms', true, (buttons) => buttons.find((button) => button.text === 'Delete').onPress()],
  ['cancels', false, (buttons) => buttons.find((button) => button.text === 'Cancel').onPress()],
  ['presses the Android back button', false, (_buttons, options) => options.onDismiss()],
])('when the user %s, confirmAction resolves to %s', async (_action, expectedResult, answerAlert) => {
  const dialogs = createDialogs({ alert: (_title, _message, buttons, options) => answerAlert(buttons, options) });

  const result = await dialogs.confirmAction({ title: 'Delete take?', message: '', confirmLabel: 'Delete' });

  expect(result).toBe(expectedResult);
});
