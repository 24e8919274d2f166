// Each generator yields a screen's name while that screen is open.
import {
  enterEmailCode,
  getButton,
  importSides,
  navigateBack,
  pressButton,
  requestEmailCode,
  saveReview,
  type Preview,
} from './preview-driver';

type ScreenNames = AsyncGenerator<string>;

/** Presses `buttonName`, and waits for the screen that has a button named `expectedButtonName`. */
async function openScreen(
  { phone }: Preview,
  buttonName: string | RegExp,
  expectedButtonName: string | RegExp,
): Promise<void> {
  await pressButton(phone, buttonName);
  // A trial click also waits for a sheet's animation to end.
  await getButton(phone, expectedButtonName).last().click({ trial: true });
}

function openTab({ phone }: Preview, name: string): Promise<void> {
  return phone.getByRole('tab', { name }).click();
}

async function* visitSignIn(preview: Preview): ScreenNames {
  await getButton(preview.phone, 'Email me a code').waitFor();
  yield 'sign-in';
  await requestEmailCode(preview);
  yield 'email-code';
  await enterEmailCode(preview);
  yield 'onboarding';
  await openScreen(preview, 'Skip', 'Import PDF');
  yield 'scripts-empty';
}

async function* visitImport(preview: Preview): ScreenNames {
  await importSides(preview);
  yield 'script-review';
  await saveReview(preview);
  yield 'script-detail';
  await openScreen(preview, 'Rehearse', 'Subscribe');
  yield 'paywall';
}

async function* visitRehearse(preview: Preview): ScreenNames {
  const { page, phone } = preview;
  await openScreen(preview, 'Subscribe', 'Line');
  await page.getByLabel('Words to say').fill('I came back because');
  await pressButton(page, 'Say');
  yield 'rehearse';
  await openScreen(preview, 'Rehearsal settings', 'Done');
  yield 'rehearse-settings';
  await pressButton(phone, 'Done');
  await pressButton(phone, 'Restart');
  await pressButton(page, 'Say all my lines');
  await getButton(phone, 'Run it again').waitFor();
  await pressButton(page, 'Say all my lines');
  yield 'rehearse-finished';
  await navigateBack(preview);
}

async function* visitSelfTape(preview: Preview): ScreenNames {
  await openScreen(preview, 'Self-tape', 'Start sound check');
  yield 'self-tape-sound-check';
  await openScreen(preview, 'Skip', 'Record');
  yield 'self-tape';
  await openScreen(preview, 'Self-tape settings', 'Done');
  yield 'self-tape-settings';
  await preview.phone.getByRole('switch', { name: 'Prompter' }).click();
  await pressButton(preview.phone, 'Done');
  await pressButton(preview.phone, 'Record');
  await preview.phone.getByText('Your line').waitFor();
  yield 'self-tape-recording';
  await openScreen(preview, 'Stop', 'Keep');
  yield 'take-review';
  await pressButton(preview.phone, 'Keep');
  await openScreen(preview, 'Close', 'Export tape');
  yield 'script-detail-takes';
}

async function* visitExport(preview: Preview): ScreenNames {
  await openScreen(preview, 'Export tape', 'Export');
  await preview.phone.getByRole('textbox', { name: 'Your name' }).fill('Firstname Lastname');
  await openScreen(preview, 'Record a slate', 'Record');
  yield 'self-tape-slate';
  await pressButton(preview.phone, 'Record');
  await preview.phone.getByText(/REC (?!0:00)/).waitFor();
  await openScreen(preview, 'Stop', 'Use this slate');
  yield 'slate';
  await openScreen(preview, 'Use this slate', 'Export');
  yield 'export';
  await openScreen(preview, /^Trim .*Take 1/, 'Done');
  yield 'trim';
  await pressButton(preview.phone, 'Done');
  await openScreen(preview, 'Export', 'Log this audition');
  yield 'ready-to-send';
}

async function* visitAuditions(preview: Preview): ScreenNames {
  await openScreen(preview, 'Log this audition', 'Save');
  yield 'audition-edit';
  await preview.phone.getByRole('textbox', { name: 'Casting contact' }).fill('Harbour Casting');
  await openScreen(preview, 'Save', 'Share');
  await preview.page.reload();
  await getButton(preview.phone, 'The Boathouse').waitFor();
  yield 'scripts';
  await openTab(preview, 'Auditions');
  await getButton(preview.phone, 'History').waitFor();
  yield 'auditions';
  await openScreen(preview, 'History', 'Done');
  yield 'audition-history';
  await pressButton(preview.phone, 'Done');
}

async function* visitPastedImport(preview: Preview): ScreenNames {
  await openTab(preview, 'Scripts');
  await openScreen(preview, 'Paste or type', 'Import');
  yield 'paste';
  await preview.phone.getByRole('textbox', { name: 'Script text' }).fill('MARA: You kept it.\nMARA: All winter.');
  await openScreen(preview, 'Import', 'Import as a monologue');
  yield 'import-failure';
  await navigateBack(preview);
}

async function* visitSettings(preview: Preview): ScreenNames {
  await openTab(preview, 'Settings');
  await getButton(preview.phone, 'Sign out').waitFor();
  yield 'settings';
  await openScreen(preview, 'What leaves your phone', 'Done');
  yield 'privacy';
  await navigateBack(preview);
  await openScreen(preview, 'Delete account', 'Delete my account');
  yield 'delete-account';
}

const FLOWS = [
  visitSignIn,
  visitImport,
  visitRehearse,
  visitSelfTape,
  visitExport,
  visitAuditions,
  visitPastedImport,
  visitSettings,
];

/** Goes from sign-in to a logged audition. Each flow starts on the screen where the previous one ends. */
export async function* visitScreens(preview: Preview): ScreenNames {
  for (const visitFlow of FLOWS) yield* visitFlow(preview);
}
