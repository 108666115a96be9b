import { screen, waitFor } from '@testing-library/react-native';

import { countRows, insertRows } from '@/database/rows';
import { createTestDevice } from '@test/support/createTestDevice';
import { failSql } from '@test/support/failSql';
import { renderApp } from '@test/support/renderApp';
import { insertTestSave } from '@test/support/testRows';
import { pressControl } from '@test/support/userActions';

const VIDEO_URL = 'https://youtu.be/aB3dE_f-9Xk';

/** The trial has ended, because History must work without the unlock. */
async function renderAppWithHistory() {
  const device = await createTestDevice({ firstSaveAt: 0 });
  device.linkOpener.installedSchemes = ['vnd.youtube'];
  await insertTestSave(device, {
    id: 'recipe',
    personalTitle: 'Miso ramen',
    creator: 'Broth Notes',
  });
  await insertTestSave(device, {
    id: 'video',
    url: VIDEO_URL,
    personalTitle: 'Travis picking',
    moments: [{ id: 'thumb', label: 'Thumb pattern', seconds: 250 }],
  });
  await insertRows(device.database, 'openEvent', [
    { id: 'older', saveId: 'recipe', momentId: null, openedAt: Date.parse('2027-03-14T18:40') },
    { id: 'newer', saveId: 'video', momentId: 'thumb', openedAt: Date.parse('2027-03-15T09:12') },
  ]);
  await renderApp(device);
  return device;
}

test('openings are listed by day, with their moment or creator and their time', async () => {
  await renderAppWithHistory();

  await pressControl('History');

  const expectedTexts = [
    'Today',
    'At 4:10 · Thumb pattern',
    '09:12',
    'Yesterday',
    'Broth Notes',
    '18:40',
  ];
  await screen.findByText('Today');
  const texts = screen.getAllByText(new RegExp(expectedTexts.join('|')));
  expect(texts.map(text => text.props.children)).toEqual(expectedTexts);
});

test('pressing an opening reopens the same moment', async () => {
  const device = await renderAppWithHistory();
  await pressControl('History');

  await pressControl('Travis picking');

  await waitFor(() => expect(device.linkOpener.openedUrls).toEqual([`${VIDEO_URL}?t=250s`]));
});

test('a confirmed Clear leaves the empty state', async () => {
  await renderAppWithHistory();
  await pressControl('History');

  await pressControl('Clear');
  await pressControl('Clear history');

  expect(await screen.findByText('Nothing opened yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Clear' })).not.toBeOnTheScreen();
});

test('a cancelled Clear keeps every event', async () => {
  const device = await renderAppWithHistory();
  await pressControl('History');

  await pressControl('Clear');
  await pressControl('Cancel');

  expect(await countRows(device.database, 'openEvent')).toBe(2);
});

test('a failed read can be retried', async () => {
  const device = await renderAppWithHistory();
  const restoreSql = await failSql(device, 'FROM openEvent');
  await pressControl('History');
  await screen.findByText('Something went wrong');
  restoreSql();

  await pressControl('Try again');

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
});
