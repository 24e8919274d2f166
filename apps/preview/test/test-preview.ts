import { inject, onTestFinished } from 'vitest';
import { launchBrowser, openPreview } from '../automation/preview-driver';

/** Opens the preview in a new browser, which closes when the test ends. */
export async function openTestPreview() {
  const browser = await launchBrowser();
  onTestFinished(() => browser.close());
  return openPreview(browser, inject('previewUrl'));
}
