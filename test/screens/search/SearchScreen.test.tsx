import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { listRecentSearches, recordRecentSearch } from '@/database/recentSearchRepository';
import { createTestDevice, type TestDevice } from '@test/support/createTestDevice';
import { failSql } from '@test/support/failSql';
import { renderApp } from '@test/support/renderApp';
import { insertTestSave, insertTestTopic } from '@test/support/testRows';
import { pressControl } from '@test/support/userActions';

let device: TestDevice;

// The trial has ended in every test, because no part of Search may need the unlock.
beforeEach(async () => {
  device = await createTestDevice({ firstSaveAt: 0 });
  await insertTestSave(device, { personalTitle: 'Ramen', note: 'White miso' });
});

async function typeQuery(query: string) {
  const field = await screen.findByPlaceholderText('Notes, moments, titles');
  await fireEventAsync.changeText(field, query);
}

async function openSearch(query = '') {
  await renderApp(device);
  await pressControl('Search');
  await typeQuery(query);
}

async function pauseReads() {
  const connection = await device.sqlDriver.openConnection();
  const { selectAll } = connection;
  let resumeReads;
  const resumed = new Promise(resolve => (resumeReads = resolve));
  connection.selectAll = (sql, parameters) => resumed.then(() => selectAll(sql, parameters));
  return resumeReads;
}

async function insertRecentSearches(...texts: string[]) {
  for (const text of texts) {
    await recordRecentSearch(device.database, { text, usedAt: device.clock.getTime() });
  }
}

function expectRecentSearches(expectedTexts: string[]) {
  return waitFor(async () => {
    const searches = await listRecentSearches(device.database);
    expect(searches.map(search => search.text)).toEqual(expectedTexts);
  });
}

describe('results', () => {
  test('the results are those of the latest query when an earlier one was still running', async () => {
    await insertTestSave(device, { personalTitle: 'Soup', note: 'Red miso' });
    await openSearch();
    const resumeReads = await pauseReads();

    await typeQuery('miso');
    await typeQuery('miso red');
    resumeReads();

    expect(await screen.findByText('1 result')).toBeOnTheScreen();
    expect(screen.queryByText('Ramen')).toBeNull();
  });

  test('a matching moment plays at its time', async () => {
    await insertTestSave(device, {
      url: 'https://www.youtube.com/watch?v=aaaaaaaaaaa',
      moments: [{ label: 'Thumb pattern', seconds: 120 }],
    });
    await openSearch('thumb');

    await pressControl('Play “Thumb pattern” at 2:00');

    expect(await screen.findByText(/v=aaaaaaaaaaa&t=120s/)).toBeOnTheScreen();
  });

  test.each([
    ['miso', 'Show 1 more in Archived'],
    ['red', 'Show 1 in Archived'],
  ])('for "%s", "%s" reveals the archived match', async (query, buttonName) => {
    await insertTestSave(device, { personalTitle: 'Soup', note: 'Red miso', archived: true });
    await openSearch(query);

    await pressControl(buttonName);

    expect(await screen.findByRole('button', { name: 'Soup' })).toBeOnTheScreen();
  });

  test('the Topic filter narrows the results', async () => {
    const topic = await insertTestTopic(device, 'Baking');
    await insertTestSave(device, { personalTitle: 'Miso cookies', topicIds: [topic.id] });
    await openSearch('miso');

    await pressControl('Topic');
    await fireEventAsync.press(await screen.findByLabelText('Baking'));

    expect(await screen.findByText('1 result')).toBeOnTheScreen();
    expect(screen.getByText('Miso cookies')).toBeOnTheScreen();
  });

  test('"Clear filters" restores the results that a filter hid', async () => {
    await openSearch('miso');
    await pressControl('Has moments');

    await pressControl('Clear filters');

    expect(await screen.findByText('Ramen')).toBeOnTheScreen();
  });

  test('a failed search can be retried', async () => {
    const restoreSql = await failSql(device, 'MATCH');
    await openSearch('miso');
    await screen.findByText('Something went wrong');
    restoreSql();

    await pressControl('Try again');

    expect(await screen.findByText('Ramen')).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  test.each(['Ramen', 'Back'])('pressing "%s" records only the final query', async buttonName => {
    await openSearch('mis');
    await screen.findByText('1 result');
    await typeQuery('miso');

    await pressControl(buttonName);

    await expectRecentSearches(['miso']);
  });

  test('leaving without results records nothing', async () => {
    await openSearch('tofu');
    await screen.findByText('No matches');

    await pressControl('Back');

    await screen.findByText('Vault');
    await expectRecentSearches([]);
  });

  test('a recent search runs again when pressed', async () => {
    await insertRecentSearches('miso');
    await openSearch();

    await pressControl('miso');

    expect(await screen.findByText('Ramen')).toBeOnTheScreen();
  });

  test('removing a search keeps the others', async () => {
    await insertRecentSearches('miso', 'tofu');
    await openSearch();

    await pressControl('Remove “miso”');

    await expectRecentSearches(['tofu']);
  });

  test('clearing returns to the first-use state', async () => {
    await insertRecentSearches('miso');
    await openSearch();

    await pressControl('Clear recent searches');

    expect(await screen.findByText('Find it by any word')).toBeOnTheScreen();
  });
});
