import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice, type TestDevice } from '@test/support/createTestDevice';
import { failSql } from '@test/support/failSql';
import { buildPreviewResponse, createDeferredResponse } from '@test/support/previewResponses';
import { renderApp, restartApp } from '@test/support/renderApp';
import { listStoredSaves } from '@test/support/testRows';
import { fillField, pasteText, pressControl } from '@test/support/userActions';

const DAL_URL = 'https://example.com/red-lentil-dal';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  await renderApp(device);
});

async function submitForm() {
  await pressControl('Save to vault');
  await screen.findByRole('button', { name: 'Edit' });
}

describe('the link field', () => {
  test('is focused when the clipboard is empty', async () => {
    await pasteText(device, '');

    expect(await screen.findByLabelText('Link')).toHaveProp('autoFocus', true);
  });

  test('keeps text that holds no web link, and explains it', async () => {
    await pasteText(device, 'javascript:void(0)');

    expect(await screen.findByRole('alert')).toHaveTextContent(/no web link/);
    expect(screen.getByLabelText('Link')).toHaveDisplayValue('javascript:void(0)');
  });

  test.each([
    ['100,000 characters', 'a'.repeat(100_001)],
    ['100 links', Array.from({ length: 101 }, (_, index) => `${DAL_URL}/${index}`).join('\n')],
    ['8,192 characters', `${DAL_URL}/${'a'.repeat(8_192)}`],
  ])('refuses more than %s', async (expectedLimit, text) => {
    await pasteText(device, text);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedLimit, { exact: false });
  });

  test('moves the words of a paste to the title', async () => {
    await pasteText(device, '');

    await fillField('Link', `Best dal ${DAL_URL}`);

    expect(await screen.findByDisplayValue('Best dal')).toBeOnTheScreen();
    expect(screen.getByLabelText('Link')).toHaveDisplayValue(DAL_URL);
  });

  test('keeps the offered title when the link is corrected', async () => {
    await pasteText(device, `Best dal ${DAL_URL}x`);

    await fillField('Link', DAL_URL);
    await submitForm();

    expect(await listStoredSaves(device)).toMatchObject([{ personalTitle: 'Best dal' }]);
  });

  test('asks before the list of several pasted links drops a typed note', async () => {
    await pasteText(device, '');
    await fillField('Note', 'Uses one pot');

    await fillField('Link', `${DAL_URL} https://example.com/rice`);

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('requests no address while it is being typed', async () => {
    await pasteText(device, '');

    for (const text of ['example', 'example.co', 'example.com/bread'])
      await fillField('Link', text);
    await submitForm();

    expect(device.previewFetcher.requestedUrls).toEqual(['https://example.com/bread']);
  });
});

describe('saving', () => {
  test('stores the entered title, note and purpose', async () => {
    await pasteText(device, DAL_URL);

    await fillField('Your title', ' Tuesday dal ');
    await fillField('Note', 'Uses one pot');
    await pressControl('Try');
    await submitForm();

    expect(await listStoredSaves(device)).toMatchObject([
      { url: DAL_URL, personalTitle: 'Tuesday dal', note: 'Uses one pot', purpose: 'Try' },
    ]);
  });

  test('offers the text beside the link as the title', async () => {
    await pasteText(device, `Best dal – ${DAL_URL}`);

    expect(await screen.findByLabelText('Your title')).toHaveDisplayValue('Best dal');
  });

  test('adds the save to a Topic that is created in the form', async () => {
    await pasteText(device, DAL_URL);

    await pressControl('New');
    await fillField('Name', 'Cooking');
    await pressControl('Create Topic');
    await submitForm();

    expect(await screen.findByRole('button', { name: 'Cooking' })).toBeOnTheScreen();
  });

  test('makes one save for a double tap', async () => {
    await pasteText(device, DAL_URL);
    const saveButton = await screen.findByRole('button', { name: 'Save to vault' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByRole('button', { name: 'Edit' });

    expect(await listStoredSaves(device)).toHaveLength(1);
  });

  test('keeps the form when the write fails', async () => {
    await pasteText(device, DAL_URL);
    await fillField('Note', 'Uses one pot');
    await failSql(device, 'INSERT INTO save ');

    await pressControl('Save to vault');

    expect(await screen.findByRole('alert')).toHaveTextContent(/wasn’t saved/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Uses one pot');
  });

  test('asks before closing with typed text', async () => {
    await pasteText(device, DAL_URL);
    await fillField('Note', 'Uses one pot');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Uses one pot');
  });
});

describe('the preview', () => {
  test('fills in the stored save when it arrives after saving, from the same request', async () => {
    const response = createDeferredResponse();
    device.previewFetcher.setResponse(DAL_URL, response.promise);
    await pasteText(device, DAL_URL);
    await submitForm();

    await act(async () => response.resolve(buildPreviewResponse({ title: 'Masoor dal' })));

    expect(await screen.findByRole('heading', { name: 'Masoor dal' })).toBeOnTheScreen();
    expect(device.previewFetcher.requestedUrls).toEqual([DAL_URL]);
  });

  test('can be fetched again in the form', async () => {
    await pasteText(device, DAL_URL);
    await screen.findByText('No preview – link kept');
    device.previewFetcher.setResponse(DAL_URL, buildPreviewResponse({ title: 'Masoor dal' }));

    await pressControl('Fetch preview');

    expect(await screen.findByText('Masoor dal')).toBeOnTheScreen();
  });

  test('of a link saved offline can be fetched after a restart', async () => {
    device.previewFetcher.setResponse(DAL_URL, buildPreviewResponse({ title: 'Masoor dal' }));
    device.network.isConnected = false;
    await pasteText(device, DAL_URL);
    await submitForm();
    device.network.isConnected = true;
    await restartApp(device);

    await pressControl('Red lentil dal');
    await pressControl('Fetch preview');

    expect(await screen.findByRole('heading', { name: 'Masoor dal' })).toBeOnTheScreen();
  });
});
