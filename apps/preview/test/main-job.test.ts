import { expect, test } from 'vitest';
import { getButton, importSides, pressButton, saveReview, signInByEmail } from '../automation/preview-driver';
import { openTestPreview } from './test-preview';

async function openImportedScript() {
  const preview = await openTestPreview();
  await signInByEmail(preview);
  await pressButton(preview.phone, 'Skip');
  await importSides(preview);
  await saveReview(preview);
  return preview;
}

test('a newcomer reaches the demo scene, where the panel speaks for the actor', async () => {
  const preview = await openTestPreview();
  await signInByEmail(preview);
  await pressButton(preview.phone, 'Try the demo scene');
  const actorLine = preview.phone.locator('#current-actor-line');
  const firstLineText = await actorLine.innerText();

  await pressButton(preview.page, 'Say my line');
  await actorLine.filter({ hasText: firstLineText }).waitFor({ state: 'detached' });

  expect(await actorLine.innerText()).not.toBe(firstLineText);
});

test('an actor imports sides, subscribes and rehearses to the last line', async () => {
  const { page, phone } = await openImportedScript();
  await pressButton(phone, 'Rehearse');
  await pressButton(phone, 'Subscribe');

  await pressButton(page, 'Say all my lines');

  expect(await phone.getByText('No prompts').innerText({ timeout: 120_000 })).toMatch(/\d:\d\d/);
});

test('an imported script survives a restart', async () => {
  const { page, phone } = await openImportedScript();

  await page.reload();

  expect(await getButton(phone, 'The Boathouse').innerText()).toContain('You play MARA');
});
