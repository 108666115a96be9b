import { screen, waitFor } from '@testing-library/react-native';

import { renderSaveDetail } from '@test/support/renderSaveDetail';
import { pressControl } from '@test/support/userActions';

const VIDEO_URL = 'https://www.youtube.com/watch?v=aB3dE_f-9Xk';

test('check 4: a YouTube moment at 2:00 opens with t=120s, and History lists the opening', async () => {
  const moments = [{ label: 'Thumb pattern', seconds: 120 }];
  const device = await renderSaveDetail({ url: VIDEO_URL, moments });
  device.linkOpener.installedSchemes = ['vnd.youtube'];

  await pressControl('2:00 Thumb pattern');
  await waitFor(() => expect(device.linkOpener.openedUrls).toEqual([`${VIDEO_URL}&t=120s`]));

  await pressControl('Back');
  await pressControl('History');
  expect(await screen.findByText('At 2:00 · Thumb pattern')).toBeOnTheScreen();
});
