import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SaveCard } from '@/components/saves/SaveCard';
import { createTestDevice } from '@test/support/createTestDevice';
import { renderApp } from '@test/support/renderApp';
import { insertTestSave } from '@test/support/testRows';
import { fillField, pasteText } from '@test/support/userActions';

jest.mock('@/components/saves/SaveCard', () => ({
  SaveCard: jest.fn(jest.requireActual('@/components/saves/SaveCard').SaveCard),
}));

const getRenderedSaves = () => jest.mocked(SaveCard).mock.calls.map(([props]) => props.save);

async function renderVaultOfThree() {
  const device = await createTestDevice();
  for (const id of ['oldest', 'middle', 'newest']) await insertTestSave(device, { id });
  await renderApp(device);
  return device;
}

test('starring a save re-renders only its own card', async () => {
  await renderVaultOfThree();
  jest.mocked(SaveCard).mockClear();

  fireEvent.press(screen.getAllByRole('checkbox', { name: 'Favourite' })[1]!);

  await waitFor(() =>
    expect(getRenderedSaves()).toMatchObject([{ id: 'middle', favourite: true }])
  );
});

test('typing in a form re-renders no card', async () => {
  const device = await renderVaultOfThree();
  await pasteText(device, '');
  await screen.findByLabelText('Note');
  jest.mocked(SaveCard).mockClear();

  await fillField('Note', 'Typed');

  expect(getRenderedSaves()).toEqual([]);
});
