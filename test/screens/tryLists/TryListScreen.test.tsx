import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { listTryListMemberships } from '@/database/tryEntryRepository';
import type { TryEntry, TryList } from '@/types/tryList';
import { createTestDevice, type TestDevice } from '@test/support/createTestDevice';
import { failSql } from '@test/support/failSql';
import { renderApp } from '@test/support/renderApp';
import { insertTestSave, insertTestTryList } from '@test/support/testRows';
import { fillField, pressControl } from '@test/support/userActions';

const VIDEO_URL = 'https://www.youtube.com/watch?v=aB3dE_f-9Xk';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  await insertTestSave(device, { id: 'onions', personalTitle: 'Onions', url: VIDEO_URL });
});

async function openTryList(fields: Partial<TryList> = {}, entryFields: Partial<TryEntry> = {}) {
  await insertTestTryList(device, { name: 'Dinners', ...fields }, [
    { saveId: 'onions', ...entryFields },
  ]);
  await renderApp(device);
  await pressControl('Try Lists');
  await pressControl('Dinners');
}

test('the empty state creates the first list, which opens at 0%', async () => {
  await renderApp(device);
  await pressControl('Try Lists');
  await screen.findByText('No Try Lists yet');

  await fireEventAsync.press(screen.getByText('New Try List'));
  await fillField('Name', 'Dinners');
  await pressControl('Create Try List');

  expect(await screen.findByText('Nothing to try yet')).toBeOnTheScreen();
  expect(screen.getByText('0%')).toBeOnTheScreen();
});

test('the picker keeps its selection across a search, and disables existing entries', async () => {
  await insertTestSave(device, { personalTitle: 'Ramen' });
  await insertTestSave(device, { personalTitle: 'Bread', note: 'Wet hands' });
  await openTryList();
  await pressControl('Add saves');
  expect(await screen.findByRole('checkbox', { name: 'Onions' })).toBeDisabled();

  await pressControl('Ramen', 'checkbox');
  await fillField('Find a save', 'hands');
  await pressControl('Bread', 'checkbox');
  expect(screen.queryByText('Ramen')).not.toBeOnTheScreen();
  await pressControl('Add 2 saves');

  expect(await screen.findByText('0 of 3 done')).toBeOnTheScreen();
});

test.each([
  ['Paused', 'Resume'],
  ['Completed', 'Reopen'],
] as const)('in a %s list, "%s" enables the outcome picker', async (status, buttonName) => {
  await openTryList({ status });
  await screen.findByText(`${buttonName} it to change outcomes.`);

  await pressControl(buttonName);

  await screen.findByText('Active');
  expect(screen.getByRole('button', { name: 'Outcome: Planned' })).toBeEnabled();
});

test('the result of the list can be edited', async () => {
  await openTryList({ resultNote: 'One pan' });

  await pressControl('One pan');
  await fillField('Result', 'Two pans');
  await pressControl('Save result');

  expect(await screen.findByText('Two pans')).toBeOnTheScreen();
});

test('a typed result survives a failed write', async () => {
  await openTryList();
  await pressControl('Add result');
  await fillField('Result', 'Too sweet');
  const restoreSql = await failSql(device, 'UPDATE tryEntry');
  await pressControl('Save result');
  await screen.findByText(/That change wasn’t saved/);

  restoreSql();
  await pressControl('Save result');

  expect(await screen.findByText('Too sweet')).toBeOnTheScreen();
});

test('a typed result is not discarded without a confirmation', async () => {
  await openTryList();
  await pressControl('Add result');
  await fillField('Result', 'Too sweet');

  await pressControl('Cancel');
  await pressControl('Keep editing');

  expect(await screen.findByDisplayValue('Too sweet')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Dismiss')).not.toBeOnTheScreen();
});

test('the thumbnail of an entry opens its source', async () => {
  device.linkOpener.isAppInstalled = async () => true;
  await openTryList();

  await pressControl('Open original');

  await waitFor(() => expect(device.linkOpener.openedUrls).toEqual([VIDEO_URL]));
});

test('renaming changes the heading', async () => {
  await openTryList();

  await pressControl('Actions for Dinners');
  await pressControl('Rename');
  await fillField('Name', 'Lunches');
  await pressControl('Rename');

  expect(await screen.findByRole('heading', { name: 'Lunches' })).toBeOnTheScreen();
});

describe('after the trial', () => {
  beforeEach(async () => {
    await openTryList({}, { outcome: 'Tried', resultNote: 'Too sweet' });
    device.clock.offsetDays = 15;
  });

  test('the outcome picker opens the paywall', async () => {
    await pressControl('Outcome: Tried');

    expect(await screen.findByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
  });

  test('an entry can be removed, and Undo restores its result', async () => {
    await pressControl('Actions for Onions');
    await pressControl('Remove from list');
    await screen.findByText('Nothing to try yet');

    await pressControl('Undo');

    expect(await screen.findByText('Too sweet')).toBeOnTheScreen();
  });

  test('the list can be deleted', async () => {
    await pressControl('Actions for Dinners');
    await pressControl('Delete Try List');
    await pressControl('Delete');

    expect(await screen.findByText('No Try Lists yet')).toBeOnTheScreen();
  });
});

test('"Add to Try List" creates a list in place and reports the added saves', async () => {
  await renderApp(device);
  await fireEventAsync(await screen.findByRole('button', { name: 'Onions' }), 'longPress');

  await pressControl('Try List');
  await pressControl('New Try List');
  await fillField('Name', 'Dinners');
  await pressControl('Create Try List');

  expect(await screen.findByText('1 save added to “Dinners”')).toBeOnTheScreen();
});

test('ticking a list on Save Detail adds a chip that opens it', async () => {
  await insertTestTryList(device, { name: 'Dinners' });
  await renderApp(device);
  await pressControl('Onions');

  await pressControl('Add to Try List');
  await pressControl('Dinners', 'checkbox');
  await pressControl('Done');
  await pressControl('Dinners · Planned');

  expect(await screen.findByRole('heading', { name: 'Dinners' })).toBeOnTheScreen();
});

test('unticking an entry that has an outcome removes it only after a confirmation', async () => {
  await openTryList({}, { outcome: 'Worked' });
  await pressControl('Onions');
  await pressControl('Change Topics and Try Lists');
  await pressControl('Try Lists', 'radio');

  await pressControl('Dinners', 'checkbox');
  await screen.findByText('Remove from “Dinners”?');
  expect(await listTryListMemberships(device.database, 'onions')).toHaveLength(1);
  await pressControl('Remove from list');

  expect(
    await screen.findByRole('checkbox', { name: 'Dinners', checked: false })
  ).toBeOnTheScreen();
});
