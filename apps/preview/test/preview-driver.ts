// Drives the preview in Chromium as a user does: by role and label.
import { randomUUID } from 'node:crypto';
import { chromium } from 'playwright-core';
import which from 'which';

/** Uses `CHROMIUM_PATH`, or else `chromium` on PATH. */
export function launchBrowser() {
  return chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') });
}

/** Resolves to `{ page, phone }`. `page` holds the control panel, and `phone` is the frame that holds the app. */
export async function openPreview(browser, previewUrl, { colorScheme = 'light' } = {}) {
  const page = await browser.newPage({ colorScheme, viewport: { width: 1300, height: 920 } });
  await page.goto(previewUrl);
  return { page, phone: page.frameLocator('iframe') };
}

/** `scope` is the `page` or the `phone`. */
export function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Signs in to a new account with the code that the panel shows. Onboarding opens next. */
export async function signInByEmail({ page, phone }) {
  await phone.getByRole('textbox', { name: 'Email' }).fill(`actor-${randomUUID().slice(0, 8)}@example.com`);
  await pressButton(phone, 'Email me a code');
  const code = await page.getByLabel('Emailed code').filter({ hasText: /^\d+$/ }).textContent();
  await phone.getByRole('textbox', { name: 'Code' }).fill(code);
}

/** Calls `openPicker`, and answers the file input with `file`: a path, or `{ name, mimeType, buffer }`. */
export async function pickFile({ page }, file, openPicker) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await fileChooser.setFiles(file);
}

export function saveScreenshot({ page }, path) {
  return page.locator('iframe').screenshot({ path, animations: 'disabled' });
}
