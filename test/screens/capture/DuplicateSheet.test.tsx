import { act, screen } from '@testing-library/react-native';

import { createTestDevice } from '@test/support/createTestDevice';
import { buildPreviewResponse, createDeferredResponse } from '@test/support/previewResponses';
import { renderApp } from '@test/support/renderApp';
import { insertTestSave, listStoredSaves } from '@test/support/testRows';
import { fillField, pasteText, pressControl, shareText } from '@test/support/userActions';

const LESSON_URL = 'https://youtu.be/aB3dE_f-9Xk';
const SHORT_URL = 'https://bit.ly/3AbCdE';

async function renderAppWithLesson(fields = {}) {
  const device = await createTestDevice();
  await insertTestSave(device, { url: LESSON_URL, personalTitle: 'Lesson', ...fields });
  await renderApp(device);
  return device;
}

async function addToExistingSave() {
  await pressControl('Add to existing');
  await pressControl('Done');
  await screen.findByRole('heading', { name: 'Lesson' });
}

test('"Add to existing" carries the new moment', async () => {
  const device = await renderAppWithLesson({ moments: [{ seconds: 95 }] });
  await pasteText(device, `${LESSON_URL}?t=440`);

  await addToExistingSave();

  expect(await listStoredSaves(device)).toMatchObject([
    { moments: [{ seconds: 95 }, { seconds: 440, label: 'Shared moment', fromLink: true }] },
  ]);
});

test('"Add to existing" appends a typed note', async () => {
  const device = await renderAppWithLesson({ note: 'Slow tempo' });
  await pasteText(device, '');
  await fillField('Note', 'Good on the thumb');
  await fillField('Link', LESSON_URL);

  await addToExistingSave();

  expect(await listStoredSaves(device)).toMatchObject([
    { note: 'Slow tempo\n\nGood on the thumb' },
  ]);
});

test('"Save separately" keeps both saves', async () => {
  const device = await renderAppWithLesson();
  await pasteText(device, LESSON_URL);

  await pressControl('Save separately');
  await screen.findByRole('button', { name: 'Edit' });

  expect(await listStoredSaves(device)).toHaveLength(2);
});

test('an invalid field closes the sheet, so that its error is visible', async () => {
  const device = await renderAppWithLesson();
  await pasteText(device, '');
  await fillField('Your title', 'a'.repeat(501));
  await fillField('Link', LESSON_URL);

  await pressControl('Save separately');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at most 500 characters');
});

test('adding to the save that is open leaves one Save Detail in the stack', async () => {
  const device = await renderAppWithLesson();
  await pressControl('Lesson');
  await shareText(device, LESSON_URL);
  await addToExistingSave();

  await pressControl('Back');

  expect(await screen.findByRole('heading', { name: 'Vault' })).toBeOnTheScreen();
});

test('an archived save counts as a duplicate', async () => {
  const device = await renderAppWithLesson({ archived: true });

  await pasteText(device, LESSON_URL);

  expect(await screen.findByText(/It’s in your archive/)).toBeOnTheScreen();
});

test('a short link is a duplicate of the save that it redirects to', async () => {
  const device = await renderAppWithLesson();
  device.previewFetcher.setResponse(SHORT_URL, buildPreviewResponse({}, LESSON_URL));

  await pasteText(device, SHORT_URL);

  expect(await screen.findByText('Already in your vault')).toBeOnTheScreen();
});

test('a redirect that arrives after saving points to the other save and merges nothing', async () => {
  const device = await renderAppWithLesson();
  const response = createDeferredResponse();
  device.previewFetcher.setResponse(SHORT_URL, response.promise);
  await pasteText(device, SHORT_URL);
  await pressControl('Save to vault');
  await screen.findByRole('button', { name: 'Edit' });

  await act(async () => response.resolve(buildPreviewResponse({}, LESSON_URL)));

  expect(await screen.findByText('Also in your vault')).toBeOnTheScreen();
  expect(await listStoredSaves(device)).toMatchObject([{ url: SHORT_URL }, { url: LESSON_URL }]);
});
