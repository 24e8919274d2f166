import { screen } from '@testing-library/react-native';
import {
  answerDialog,
  findDialog,
  launchSignedInApp,
  navigateBack,
  pressButton,
  pressControl,
} from '../../../test/app-driver';
import { createTestScript } from '../../../test/test-scripts';

async function openScriptDetail(scriptOptions) {
  const phone = await launchSignedInApp({ scripts: [createTestScript(scriptOptions)] });
  await pressButton('The Boathouse');
  return phone;
}

test("counts the lines and the actor's share", async () => {
  await openScriptDetail();

  expect(screen.getByText('5 lines · 2 yours')).toBeOnTheScreen();
});

test('counts only the lines of the selected scene', async () => {
  await openScriptDetail({
    scenes: [
      { title: 'Dock', startOrder: 1, endOrder: 2 },
      { title: 'Roof', startOrder: 3, endOrder: 5 },
    ],
  });

  await pressButton('Scene, Whole script');
  await pressControl('radio', 'Roof');

  expect(screen.getByText('3 lines · 1 yours')).toBeOnTheScreen();
});

test('asks for a role before the first rehearsal', async () => {
  await openScriptDetail({ myCharacterNames: [] });

  await pressButton('Rehearse');

  expect(screen.getByRole('heading', { name: 'Who do you play?' })).toBeOnTheScreen();
});

test("shows a second role on the script's card", async () => {
  await openScriptDetail();

  await pressButton('My character, MARA');
  await pressControl('checkbox', 'DEV');
  await pressButton('Done');
  await navigateBack();

  expect(screen.getByText('2 characters · You play DEV, MARA')).toBeOnTheScreen();
});

test('reports a role that could not be saved', async () => {
  const phone = await openScriptDetail();
  phone.keyValueStores.setDiskFull(true);

  await pressButton('My character, MARA');
  await pressControl('checkbox', 'DEV');

  expect((await findDialog(phone)).title).toBe("Couldn't save");
});

test('returns to Scripts after a deletion', async () => {
  const phone = await openScriptDetail();

  await pressButton('Delete script');
  await answerDialog(phone, 'Delete');

  expect(screen.getByText('Import your sides to start')).toBeOnTheScreen();
});

test('offers neither Edit nor Delete for the demo', async () => {
  await launchSignedInApp();

  await pressButton('Lost Property');

  expect(screen.queryByRole('button', { name: /^(Edit|Delete script)$/ })).toBeNull();
});
