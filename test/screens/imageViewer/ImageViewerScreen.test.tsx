import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { getAttachmentUri } from '@/services/attachments/attachmentPaths';
import { restartApp } from '@test/support/renderApp';
import { renderSaveDetail } from '@test/support/renderSaveDetail';
import { pressControl } from '@test/support/userActions';

async function renderDetailWithImages() {
  const localPath = 'attachments/hand.jpg';
  const device = await renderSaveDetail({
    attachments: [
      { name: 'Bass.jpg' },
      { name: 'Tab.pdf', kind: 'file' },
      { name: 'Hand.jpg', localPath },
    ],
  });
  return { device, handImageUri: getAttachmentUri(device.fileSystem, localPath) };
}

test('the viewer starts at the pressed image and counts only images', async () => {
  await renderDetailWithImages();

  await pressControl('Hand.jpg');

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next image' })).toBeDisabled();
});

test('"Next image" shows the next image', async () => {
  await renderDetailWithImages();
  await pressControl('Bass.jpg');

  await pressControl('Next image');

  expect(await screen.findByRole('image', { name: 'Hand.jpg' })).toBeOnTheScreen();
});

test('"Share image" shares the visible image', async () => {
  const { device } = await renderDetailWithImages();
  await pressControl('Hand.jpg');

  await pressControl('Share image');

  const uri = expect.stringContaining('/Hand.jpg');
  await waitFor(() => expect(device.shareMenu.sharedFiles).toEqual([{ uri, mime: 'image/jpeg' }]));
});

test('"Save to photos" adds the visible image to the photo library', async () => {
  const { device, handImageUri } = await renderDetailWithImages();
  await pressControl('Hand.jpg');

  await pressControl('Save to photos');

  expect(await screen.findByText('Saved to your photos')).toBeOnTheScreen();
  expect(device.photoLibrary.addedUris).toEqual([handImageUri]);
});

test('a denied permission saves nothing and links to the system settings', async () => {
  const { device } = await renderDetailWithImages();
  device.photoLibrary.isAllowed = false;
  await pressControl('Hand.jpg');

  await pressControl('Save to photos');
  await pressControl('Open settings');

  expect(device.photoLibrary.addedUris).toEqual([]);
  expect(device.linkOpener.settingsOpenCount).toBe(1);
});

test.each([
  ['Save to photos', 'The image couldn’t be saved to your photos'],
  ['Share image', 'This file couldn’t be shared'],
])('a failure of "%s" is reported', async (label, expectedMessage) => {
  const { device } = await renderDetailWithImages();
  jest.spyOn(device.photoLibrary, 'addImage').mockRejectedValue(new Error('ENOSPC'));
  jest.spyOn(device.shareMenu, 'shareFile').mockRejectedValue(new Error('ENOSPC'));
  await pressControl('Hand.jpg');

  await pressControl(label);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a missing file shows "File unavailable" and cannot be shared', async () => {
  const { device, handImageUri } = await renderDetailWithImages();
  await device.fileSystem.deleteFile(handImageUri);
  await restartApp(device);
  await pressControl('Travis picking');
  await pressControl('Bass.jpg');

  await pressControl('Next image');

  expect(await screen.findByText('File unavailable')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share image' })).toBeDisabled();
});

test('an image that cannot be decoded says so', async () => {
  await renderDetailWithImages();
  await pressControl('Hand.jpg');
  const image = await screen.findByRole('image', { name: 'Hand.jpg' });

  await fireEventAsync(image, 'error', { nativeEvent: { error: 'Unsupported format' } });

  expect(await screen.findByText('This image can’t be shown')).toBeOnTheScreen();
});
