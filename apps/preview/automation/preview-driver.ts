// Drives the preview in Chromium as a user does: by role and label.
import { randomUUID } from 'node:crypto';
import { createScreenplayPdf } from '@rehearsal-reader/script-parser/dev';
import { chromium, type Browser, type FrameLocator, type Locator, type Page } from 'playwright-core';
import which from 'which';

// The first load waits for Metro to bundle the app.
const NAVIGATION_TIMEOUT_MS = 600_000;
const ACTION_TIMEOUT_MS = 60_000;

// The actor has the last line, so a take on timed cues runs until Stop is pressed.
const SIDES = [
  { character: null, text: 'INT. BOATHOUSE - NIGHT' },
  { character: 'DEV', text: 'You came back for something.' },
  { character: 'MARA', text: 'I came back because you kept the key all winter.' },
  { character: 'DEV', text: 'Somebody had to check the roof.' },
  { character: 'MARA', text: 'And did it hold?' },
  { character: 'DEV', text: 'Better than we did.' },
  { character: 'MARA', text: 'Give me the key.' },
];

export interface Preview {
  /** Holds the control panel. */
  page: Page;
  /** The frame that holds the app. */
  phone: FrameLocator;
}

/** Uses `CHROMIUM_PATH`, or else `chromium` on PATH. */
export function launchBrowser(args: string[] = []): Promise<Browser> {
  return chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'), args });
}

export async function openPreview(browser: Browser, previewUrl: string): Promise<Preview> {
  const context = await browser.newContext({ viewport: { width: 1300, height: 920 } });
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Without its socket, Metro cannot reload the page when a source file is edited during a run.
  await context.routeWebSocket(/./, () => undefined);
  const page = await context.newPage();
  await page.goto(previewUrl);
  return { page, phone: page.frameLocator('iframe') };
}

export function getButton(scope: Page | FrameLocator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope: Page | FrameLocator, name: string | RegExp): Promise<void> {
  return getButton(scope, name).last().click();
}

export function navigateBack({ phone }: Preview): Promise<void> {
  return phone.getByRole('link', { name: /back$/ }).click();
}

export async function requestEmailCode({ phone }: Preview): Promise<void> {
  await phone.getByRole('textbox', { name: 'Email' }).fill(`actor-${randomUUID().slice(0, 8)}@example.com`);
  await pressButton(phone, 'Email me a code');
  await phone.getByRole('textbox', { name: 'Code' }).waitFor();
}

/** Enters the code that the panel shows, and waits for Onboarding. */
export async function enterEmailCode({ page, phone }: Preview): Promise<void> {
  const code = await page.getByLabel('Emailed code').filter({ hasText: /^\d+$/ }).innerText();
  await phone.getByRole('textbox', { name: 'Code' }).fill(code);
  await getButton(phone, 'Skip').waitFor();
}

export async function signInByEmail(preview: Preview): Promise<void> {
  await requestEmailCode(preview);
  await enterEmailCode(preview);
}

/** Imports a PDF of a scene between MARA and DEV, as a free user's first import, and waits for Script review. */
export async function importSides({ page, phone }: Preview): Promise<void> {
  await pressButton(phone, 'Import PDF');
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(phone, 'Continue')]);
  const buffer = Buffer.from(await createScreenplayPdf(SIDES));
  await fileChooser.setFiles({ name: 'The Boathouse.pdf', mimeType: 'application/pdf', buffer });
  await getButton(phone, 'Save').waitFor();
}

/** Chooses MARA on Script review, and saves. Script detail opens next. */
export async function saveReview({ phone }: Preview): Promise<void> {
  await phone.getByRole('checkbox', { name: 'MARA' }).click();
  await pressButton(phone, 'Save');
}
