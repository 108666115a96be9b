import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice } from '@test/support/createTestDevice';
import { renderApp } from '@test/support/renderApp';
import { insertTestSave } from '@test/support/testRows';
import { pressControl } from '@test/support/userActions';

test('check 8: "caramel" finds and highlights "caramelise" in a note, and becomes a recent search', async () => {
  const device = await createTestDevice();
  await insertTestSave(device, { personalTitle: 'Onions', note: 'Let them caramelise slowly' });
  await renderApp(device);
  await pressControl('Search');
  const field = await screen.findByPlaceholderText('Notes, moments, titles');

  fireEvent.changeText(field, 'caramel');

  expect(await screen.findByText('Let them caramelise slowly')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Onions' })).toBeOnTheScreen();
  expect(screen.getByText('Note')).toBeOnTheScreen();
  expect(screen.getByTestId('highlight')).toHaveTextContent('caramel');

  fireEvent(field, 'submitEditing');
  await pressControl('Clear text');

  expect(await screen.findByText('Recent searches')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'caramel' })).toBeOnTheScreen();
});
