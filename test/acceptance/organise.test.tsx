import { fireEventAsync, screen } from '@testing-library/react-native';

import { createTestDevice } from '@test/support/createTestDevice';
import { renderApp } from '@test/support/renderApp';
import {
  insertTestSave,
  insertTestTopic,
  insertTestTryList,
  listStoredSaves,
} from '@test/support/testRows';
import { fillField, pressControl } from '@test/support/userActions';

test('check 5: deleting one of the two Topics of a save leaves it in the other only', async () => {
  const device = await createTestDevice();
  const guitarTopic = await insertTestTopic(device, 'Guitar');
  const theoryTopic = await insertTestTopic(device, 'Theory');
  await insertTestSave(device, {
    personalTitle: 'Circle of fifths',
    topicIds: [guitarTopic.id, theoryTopic.id],
  });
  await renderApp(device);

  await pressControl('Topics');
  await pressControl('Actions for Guitar');
  await pressControl('Delete Topic');
  await pressControl('Delete');
  await screen.findByText('Topic deleted');
  await pressControl('Theory');

  expect(await screen.findByText('Circle of fifths')).toBeOnTheScreen();
  expect(await listStoredSaves(device)).toMatchObject([{ topicIds: [theoryTopic.id] }]);
});

test('check 6: the edited note of a save shows in both of its Try Lists', async () => {
  const device = await createTestDevice();
  const save = await insertTestSave(device, {
    personalTitle: 'Onions',
    note: 'Lid off',
    takeaway: 'No sugar',
  });
  await insertTestTryList(device, { name: 'Dinners' }, [{ saveId: save.id }]);
  await insertTestTryList(device, { name: 'Basics' }, [{ saveId: save.id }]);
  await renderApp(device);
  await pressControl('Try Lists');
  await pressControl('Dinners');

  await pressControl('Onions');
  await pressControl('Edit');
  await fillField('Note', 'Lid on for ten minutes');
  await pressControl('Done');

  await pressControl('Back');
  await screen.findByRole('heading', { name: 'Dinners' });
  expect(await screen.findByText('Lid on for ten minutes')).toBeOnTheScreen();
  await pressControl('Back');
  await pressControl('Basics');
  expect(await screen.findByText('Lid on for ten minutes')).toBeOnTheScreen();
});

test('check 7: two Worked entries of four read 50%, and pausing disables the outcome picker', async () => {
  const device = await createTestDevice();
  const saveIds = ['onions', 'bread', 'ramen', 'dal'];
  for (const id of saveIds) await insertTestSave(device, { id });
  await insertTestTryList(
    device,
    { name: 'Dinners' },
    saveIds.map(saveId => ({ saveId }))
  );
  await renderApp(device);
  await pressControl('Try Lists');
  await pressControl('Dinners');

  for (const expectedPercent of ['25%', '50%']) {
    const [outcomeButton] = await screen.findAllByRole('button', { name: 'Outcome: Planned' });
    await fireEventAsync.press(outcomeButton);
    await pressControl('Worked', 'radio');
    expect(await screen.findByText(expectedPercent)).toBeOnTheScreen();
  }
  await pressControl('Pause');

  expect(await screen.findByText('Resume it to change outcomes.')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Outcome:/, disabled: true })).toHaveLength(4);
});
