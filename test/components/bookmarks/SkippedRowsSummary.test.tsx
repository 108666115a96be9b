import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@test/support/createTestDevice';
import { renderApp } from '@test/support/renderApp';
import { setPickedFile } from '@test/support/transferFiles';
import { pressControl } from '@test/support/userActions';

test('counts skipped rows by reason, and lists their first numbers', async () => {
  const device = await createTestDevice();
  const rows = ['Title,URL', 'Rye,https://example.com/rye', 'Print,javascript:print()'];
  setPickedFile(device, [...rows, ...Array(6).fill('Idea,')].join('\n'));
  await renderApp(device);
  await pressControl('Settings');

  await pressControl(/^Import/);

  expect(await screen.findByText('1 link that isn’t a web address')).toBeOnTheScreen();
  expect(screen.getByText('Row 3')).toBeOnTheScreen();
  expect(screen.getByText('6 rows without a link')).toBeOnTheScreen();
  expect(screen.getByText('Rows 4, 5, 6, 7, 8…')).toBeOnTheScreen();
});
