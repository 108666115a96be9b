import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { findOrCreateTopics, listTopics } from '@/database/topicRepository';
import { createTestDevice, type TestDevice } from '@test/support/createTestDevice';
import { failSql } from '@test/support/failSql';
import { renderApp } from '@test/support/renderApp';
import { insertTestSave, insertTestTopic, listStoredSaves } from '@test/support/testRows';
import { fillField, pressControl } from '@test/support/userActions';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  await insertTestSave(device, { personalTitle: 'Onions' });
});

async function openTopics(...topicNames: string[]) {
  await findOrCreateTopics(device.database, topicNames, device.generateId);
  await renderApp(device);
  await pressControl('Topics');
}

function expectStoredNames(expectedNames: string[]) {
  return waitFor(async () => {
    const topics = await listTopics(device.database);
    expect(topics.map(topic => topic.name)).toEqual(expectedNames);
  });
}

test('the empty state creates the first Topic', async () => {
  await openTopics();
  await screen.findByText('No Topics yet');

  await fireEventAsync.press(screen.getByText('New Topic'));
  await fillField('Name', ' Guitar ');
  await pressControl('Create Topic');

  expect(await screen.findByRole('button', { name: 'Guitar' })).toBeOnTheScreen();
});

test('creating a taken name shows a message beside the field', async () => {
  await openTopics('Гітара');

  await pressControl('New Topic');
  await fillField('Name', 'гітара');
  await pressControl('Create Topic');

  expect(await screen.findByText('You already have a Topic called “Гітара”')).toBeOnTheScreen();
});

test('renaming refuses the name of another Topic, but not its own in another case', async () => {
  await openTopics('Guitar', 'css');
  await pressControl('Actions for css');
  await pressControl('Rename');

  await fillField('Name', 'GUITAR');
  await pressControl('Rename');
  expect(await screen.findByText('You already have a Topic called “Guitar”')).toBeOnTheScreen();
  await fillField('Name', 'CSS');
  await pressControl('Rename');

  expect(await screen.findByRole('button', { name: 'CSS' })).toBeOnTheScreen();
});

test('"Move down" in the menu of a row stores the new order', async () => {
  await openTopics('Guitar', 'Cooking', 'Design');

  await pressControl('Actions for Guitar');
  await pressControl('Move down');

  await expectStoredNames(['Cooking', 'Guitar', 'Design']);
});

test('a Topic lists only its own saves', async () => {
  const topic = await insertTestTopic(device, 'Guitar');
  await insertTestSave(device, { personalTitle: 'Travis picking', topicIds: [topic.id] });
  await openTopics();

  await pressControl('Guitar');

  expect(await screen.findByText('Travis picking')).toBeOnTheScreen();
  expect(screen.queryByText('Onions')).not.toBeOnTheScreen();
});

test('after the trial a Topic can still be deleted from its own screen', async () => {
  await openTopics('Guitar');
  await pressControl('Guitar');
  await screen.findByRole('button', { name: 'Paste link' });
  device.clock.offsetDays = 15;

  await pressControl('Actions for Guitar');
  await pressControl('Delete Topic');
  await pressControl('Delete');

  expect(await screen.findByText('No Topics yet')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const restoreSql = await failSql(device, 'coverImageUrl');
  await openTopics('Guitar');
  await screen.findByText('Something went wrong');

  restoreSql();
  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: 'Guitar' })).toBeOnTheScreen();
});

test('"Add to Topic" finds one of 200 Topics and reports the added saves', async () => {
  const topicNames = Array.from({ length: 200 }, (_, index) => `Topic ${index}`);
  await findOrCreateTopics(device.database, topicNames, device.generateId);
  await renderApp(device);
  await fireEventAsync(await screen.findByRole('button', { name: 'Onions' }), 'longPress');

  await pressControl('Topic');
  await fillField('Find a Topic', '199');
  await pressControl('Topic 199');

  expect(await screen.findByText('1 save added to “Topic 199”')).toBeOnTheScreen();
});

test('Save Detail creates a Topic from the search text and adds the save to it', async () => {
  await renderApp(device);
  await pressControl('Onions');

  await pressControl('Add to Topic');
  await fillField('Find a Topic', 'Cooking');
  await pressControl('New Topic');
  await pressControl('Create Topic');

  expect(await screen.findByRole('checkbox', { name: 'Cooking', checked: true })).toBeOnTheScreen();
});

test('unticking a Topic on Save Detail removes the membership', async () => {
  const topic = await insertTestTopic(device, 'Guitar');
  await insertTestSave(device, { personalTitle: 'Travis picking', topicIds: [topic.id] });
  await renderApp(device);
  await pressControl('Travis picking');

  await pressControl('Change Topics and Try Lists');
  await pressControl('Guitar', 'checkbox');

  await screen.findByRole('checkbox', { name: 'Guitar', checked: false });
  expect(await listStoredSaves(device)).toMatchObject([{ topicIds: [] }, { topicIds: [] }]);
});

describe('with 200 Topics', () => {
  beforeEach(() => openTopics(...Array.from({ length: 200 }, (_, index) => `Tag ${index + 1}`)));

  test('a Topic beyond the first page is found by name', async () => {
    await fillField('Find a Topic', 'tag 199');

    expect(await screen.findByText('Tag 199')).toBeOnTheScreen();
  });

  test('"Show more" adds the next page', async () => {
    await pressControl('Show more');

    expect(await screen.findByText('Tag 60')).toBeOnTheScreen();
    expect(screen.queryByText('Tag 61')).toBeNull();
  });
});
