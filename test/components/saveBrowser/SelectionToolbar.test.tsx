import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice } from '@test/support/createTestDevice';
import { buildPreviewResponse } from '@test/support/previewResponses';
import { renderApp } from '@test/support/renderApp';
import { insertTestSave, insertTestTryList, listStoredSaves } from '@test/support/testRows';
import { pressControl } from '@test/support/userActions';

let device;
let drillSave;

beforeEach(async () => {
  device = await createTestDevice();
  await insertTestSave(device, { personalTitle: 'Rye bread', favourite: true });
  drillSave = await insertTestSave(device, { personalTitle: 'Scale drill', attachments: [{}, {}] });
});

async function startSelecting(title) {
  await renderApp(device);
  fireEvent(await screen.findByRole('button', { name: title }), 'longPress');
}

test('"Select all" includes the saves that are not loaded, but not the archived ones', async () => {
  for (let index = 0; index < 118; index += 1) await insertTestSave(device, { createdAt: index });
  await insertTestSave(device, { archived: true });
  await startSelecting('Scale drill');

  await pressControl('Select all');

  expect(await screen.findByText('120 selected')).toBeOnTheScreen();
});

test('changing the filter clears the selection', async () => {
  await startSelecting('Scale drill');

  await pressControl('Favourites');

  expect(await screen.findByText('0 selected')).toBeOnTheScreen();
});

test('"Favourite" stars every save of a mixed selection', async () => {
  await startSelecting('Scale drill');
  await pressControl('Rye bread', 'checkbox');

  await pressControl('Favourite');
  await screen.findByText('Added to favourites');

  expect(await listStoredSaves(device)).toMatchObject([{ favourite: true }, { favourite: true }]);
});

test('archiving can be undone', async () => {
  await startSelecting('Scale drill');
  await pressControl('Archive');
  await screen.findByText('1 save');

  await pressControl('Undo');

  expect(await screen.findByText('2 saves')).toBeOnTheScreen();
});

test('deleting names the attachments and Try Lists that it affects', async () => {
  await insertTestTryList(device, { name: 'Warm-ups' }, [{ saveId: drillSave.id }]);
  await startSelecting('Scale drill');

  await pressControl('More actions');
  await pressControl('Delete');

  expect(await screen.findByText(/2 attachments .* “Warm-ups”/)).toBeOnTheScreen();
});

test('a confirmed deletion removes only the selected saves', async () => {
  await startSelecting('Scale drill');
  await pressControl('More actions');
  await pressControl('Delete');
  await screen.findByText('Delete this save?');

  await pressControl('Delete');
  await screen.findByText('1 save deleted');

  expect(await listStoredSaves(device)).toMatchObject([{ personalTitle: 'Rye bread' }]);
});

test('"Fetch previews" requests only the selected saves that lack one', async () => {
  await insertTestSave(device, { originalTitle: 'Has preview' });
  device.previewFetcher.setResponse(drillSave.url, buildPreviewResponse({ title: 'Scales' }));
  await startSelecting('Scale drill');
  await pressControl('Has preview', 'checkbox');
  await pressControl('More actions');
  await pressControl('Fetch previews');
  await screen.findByText('1 save has no preview');

  await pressControl('Fetch previews');
  await screen.findByText('1 preview added');

  expect(device.previewFetcher.requestedUrls).toEqual([drillSave.url]);
});

test('"Fetch previews" says so when no site provides one', async () => {
  await startSelecting('Scale drill');
  await pressControl('More actions');
  await pressControl('Fetch previews');
  await screen.findByText('1 save has no preview');

  await pressControl('Fetch previews');

  expect(await screen.findByText('No previews found')).toBeOnTheScreen();
});
