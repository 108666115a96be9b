import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@test/support/createTestDevice';
import { renderApp } from '@test/support/renderApp';
import { fillField, pasteText, pressControl, shareText } from '@test/support/userActions';

const FIRST_URL = 'https://example.com/first';
const SECOND_URL = 'https://example.com/second';

test('a share to the running app opens Add Save with the title that was attached', async () => {
  const device = await createTestDevice();
  await renderApp(device);

  await shareText(device, FIRST_URL, 'Knife skills');

  expect(await screen.findByLabelText('Link')).toHaveDisplayValue(FIRST_URL);
  expect(screen.getByLabelText('Your title')).toHaveDisplayValue('Knife skills');
});

test('a share waits for an open form, then opens', async () => {
  const device = await createTestDevice();
  await renderApp(device);
  await pasteText(device, FIRST_URL);
  await fillField('Note', 'Half typed');

  await shareText(device, SECOND_URL);
  expect(await screen.findByText(/Link received/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half typed');
  await pressControl('Save to vault');

  expect(await screen.findByDisplayValue(SECOND_URL)).toBeOnTheScreen();
});

test('a share replaces an Add Save form that is still empty', async () => {
  const device = await createTestDevice();
  await renderApp(device);
  await pasteText(device, '');
  await screen.findByLabelText('Link');

  await shareText(device, FIRST_URL);
  await screen.findByDisplayValue(FIRST_URL);
  await pressControl('Close');

  expect(await screen.findByText('Paste or share a link')).toBeOnTheScreen();
});

test('a launch share that is delivered again asks before it opens', async () => {
  const device = await createTestDevice();
  device.sendShare(FIRST_URL);
  await renderApp(device);
  await pressControl('Save to vault');
  await screen.findByRole('button', { name: 'Edit' });
  screen.unmount();

  device.sendShare(FIRST_URL);
  await renderApp(device);

  expect(await screen.findByText('Add this link again?')).toBeOnTheScreen();
});
