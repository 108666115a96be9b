import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestDevice } from '@test/support/createTestDevice';
import { buildPreviewResponse, createDeferredResponse } from '@test/support/previewResponses';
import { renderApp } from '@test/support/renderApp';
import { insertTestSave, insertTestTopic, listStoredSaves } from '@test/support/testRows';
import { pasteText, pressControl } from '@test/support/userActions';

const URLS = ['miso-ramen', 'rye-bread', 'basil-oil', 'onion-soup'].map(
  slug => `https://example.com/${slug}`
);

test('the ticked links are saved in order, with one purpose and set of Topics', async () => {
  const device = await createTestDevice();
  const topic = await insertTestTopic(device, 'Cooking');
  await renderApp(device);
  await pasteText(device, URLS.join('\n'));

  await pressControl('Rye bread', 'checkbox');
  await pressControl('Try');
  await pressControl('Cooking');
  await pressControl('Save 3 links');
  await screen.findByText('3 links saved');

  expect(await listStoredSaves(device)).toMatchObject(
    [URLS[0], URLS[2], URLS[3]].map(url => ({ url, purpose: 'Try', topicIds: [topic.id] }))
  );
});

test('a link that is in the vault is marked and unticked', async () => {
  const device = await createTestDevice();
  await insertTestSave(device, { url: URLS[1], personalTitle: 'My rye' });
  await renderApp(device);

  await pasteText(device, URLS.join('\n'));

  const row = await screen.findByRole('checkbox', { name: 'My rye' });
  expect(row).toHaveTextContent(/Already saved/);
  expect(row).not.toBeChecked();
});

test('previews load three at a time, and continue after saving', async () => {
  const device = await createTestDevice();
  const response = createDeferredResponse();
  URLS.forEach(url => device.previewFetcher.setResponse(url, response.promise));
  await renderApp(device);
  await pasteText(device, URLS.join('\n'));
  await screen.findByRole('checkbox', { name: 'Miso ramen' });
  await pressControl('Save 4 links');
  await screen.findByText('4 links saved');
  expect(device.previewFetcher.requestedUrls).toHaveLength(3);

  await act(async () => response.resolve(buildPreviewResponse({ title: 'Recipe' })));

  await waitFor(() => expect(screen.getAllByText('Recipe')).toHaveLength(4));
});

test('links whose title is only the host are listed with their paths', async () => {
  const device = await createTestDevice();
  await renderApp(device);

  await pasteText(device, 'instagram.com/reel/C9xTm4PoLqA instagram.com/reel/C1aBc2DeF3g');

  expect(await screen.findByText('instagram.com/reel/C1aBc2DeF3g')).toBeOnTheScreen();
});
