// Saves every screen at each frame size, in light and dark.
// Usage: npm run screenshots -w apps/preview -- OUTPUT_DIRECTORY
import { resolve } from 'node:path';
import { startDevCommand } from './dev-command';
import { launchBrowser, openPreview, pressButton } from './preview-driver';
import { visitScreens } from './visit-screens';

const LAYOUT_DELAY_MS = 300;

const outputDirectory = resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? 'screenshots');
const { previewUrl, stopCommand } = await startDevCommand();
const browser = await launchBrowser();
try {
  const preview = await openPreview(browser, previewUrl);
  const { page } = preview;
  for await (const screenName of visitScreens(preview)) {
    const frameLabels = [...(screenName.startsWith('self-tape') ? ['Landscape'] : []), 'Small phone', 'Phone'];
    for (const frameLabel of frameLabels) {
      await pressButton(page, frameLabel);
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page
          .locator('iframe')
          .screenshot({ path: resolve(outputDirectory, frameLabel, colorScheme, `${screenName}.png`) });
      }
    }
  }
} finally {
  await browser.close();
  await stopCommand();
}
