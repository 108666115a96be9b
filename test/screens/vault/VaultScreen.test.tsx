import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createTestDevice } from '@test/support/createTestDevice';
import { failSql } from '@test/support/failSql';
import { getListTexts } from '@test/support/getListTexts';
import { renderApp } from '@test/support/renderApp';
import { insertTestSave, listStoredSaves } from '@test/support/testRows';
import { pasteText, pressControl } from '@test/support/userActions';

async function renderVault(...saves) {
  const device = await createTestDevice();
  for (const fields of saves) await insertTestSave(device, fields);
  await renderApp(device);
  return device;
}

function expectTitles(expectedTitles) {
  return waitFor(() => expect(getListTexts(/^Save [A-Z]$/)).toEqual(expectedTitles));
}

test.each([
  ['YouTube', { sourceKind: 'youtube' }],
  ['Podcast', { contentType: 'podcast' }],
  ['Learn', { purpose: 'Learn' }],
  ['Viewed', { viewStatus: 'Viewed' }],
  ['Favourites', { favourite: true }],
  ['Archived', { archived: true }],
])('the %s filter shows only the matching save', async (chipLabel, fields) => {
  await renderVault({ personalTitle: 'Save A', ...fields }, { personalTitle: 'Save B' });

  await pressControl('Filter and sort');
  await pressControl(chipLabel);
  await pressControl('Show 1 save');

  await expectTitles(['Save A']);
});

test('the order changes from newest to oldest first', async () => {
  await renderVault({ personalTitle: 'Save A' }, { personalTitle: 'Save B' });
  await expectTitles(['Save B', 'Save A']);

  await pressControl('Filter and sort');
  await pressControl('Oldest', 'radio');
  await pressControl('Show 2 saves');

  await expectTitles(['Save A', 'Save B']);
});

test('"Clear filters" leaves the no-match state', async () => {
  await renderVault({ personalTitle: 'Save A' });
  await pressControl('Favourites');

  await pressControl('Clear filters');

  await expectTitles(['Save A']);
});

test('a link that is saved while a filter hides it is listed afterwards', async () => {
  const device = await renderVault({ personalTitle: 'Save A' });
  await pressControl('Favourites');
  await pasteText(device, 'Save B https://example.com/dal');
  await pressControl('Save to vault');

  await pressControl('Back');

  await expectTitles(['Save B', 'Save A']);
});

test('a vault with only archived saves offers to show them', async () => {
  await renderVault({ personalTitle: 'Save A', archived: true });

  await pressControl('Show archived');

  await expectTitles(['Save A']);
});

test('the star stores the save as a favourite', async () => {
  const device = await renderVault({});

  await pressControl('Favourite', 'checkbox');

  expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
  expect(await listStoredSaves(device)).toMatchObject([{ favourite: true }]);
});

test('a card whose image fails to load becomes a text card', async () => {
  await renderVault({ imageUrl: 'https://example.com/expired.jpg' });

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test('a page that cannot be read shows an error with a working retry', async () => {
  const device = await createTestDevice();
  await insertTestSave(device, { personalTitle: 'Save A' });
  const restoreSql = await failSql(device, 'AS excerpt');
  await renderApp(device);
  await screen.findByText('Something went wrong');
  restoreSql();

  await pressControl('Try again');

  await expectTitles(['Save A']);
});
