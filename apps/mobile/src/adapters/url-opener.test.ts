import { createUrlOpener } from './url-opener';

test('shows the address when no app can open it', async () => {
  const linking = { openURL: () => Promise.reject(new Error('No Activity found')) };

  const { message } = await new Promise((showMessage) => {
    createUrlOpener(linking, { showMessage })('https://example.com/terms');
  });

  expect(message).toContain('https://example.com/terms');
});
