import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@test/support/createTestDevice';
import { buildPreviewResponse } from '@test/support/previewResponses';
import { renderApp } from '@test/support/renderApp';
import { insertTestSave, listStoredSaves } from '@test/support/testRows';
import { pasteText, pressControl } from '@test/support/userActions';

test('check 1: a shared YouTube link with t=95 shows its title and saves "Shared moment" at 1:35', async () => {
  const device = await createTestDevice();
  const url = 'https://www.youtube.com/watch?v=aB3dE_f-9Xk&t=95';
  device.previewFetcher.setResponse(url, buildPreviewResponse({ title: 'Travis picking' }));
  device.sendShare(url);
  await renderApp(device);
  expect(await screen.findByText('Travis picking')).toBeOnTheScreen();

  await pressControl('Save to vault');

  expect(await screen.findByText('Shared moment')).toBeOnTheScreen();
  expect(screen.getByText('1:35')).toBeOnTheScreen();
});

test('check 2: a link pasted in airplane mode is saved with "No preview" and a retry', async () => {
  const device = await createTestDevice();
  device.network.isConnected = false;
  await renderApp(device);

  await pasteText(device, 'https://example.com/hand-cut-dovetails');
  await pressControl('Save to vault');

  expect(await screen.findByRole('heading', { name: 'Hand cut dovetails' })).toBeOnTheScreen();
  expect(await screen.findByText('No preview – link kept')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Fetch preview' })).toBeOnTheScreen();
});

test('check 3: a known link with a utm parameter prompts, and "Add to existing" opens the original', async () => {
  const device = await createTestDevice();
  await insertTestSave(device, { url: 'https://example.com/dal', personalTitle: 'Best dal' });
  await renderApp(device);

  await pasteText(device, 'https://example.com/dal?utm_source=newsletter');
  expect(await screen.findByText('Already in your vault')).toBeOnTheScreen();
  await pressControl('Add to existing');

  expect(await screen.findByDisplayValue('Best dal')).toBeOnTheScreen();
  expect(await listStoredSaves(device)).toHaveLength(1);
});
