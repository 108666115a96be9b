import { screen } from '@testing-library/react-native';

import { countRows } from '@/database/rows';
import { failSql } from '@test/support/failSql';
import { renderSaveDetail } from '@test/support/renderSaveDetail';
import { pressControl } from '@test/support/userActions';

const VIDEO_URL = 'https://www.youtube.com/watch?v=aB3dE_f-9Xk';

async function renderVideoDetail(appState = {}) {
  const moments = [{ label: 'Thumb pattern', seconds: 120 }];
  const device = await renderSaveDetail({ url: VIDEO_URL, moments }, appState);
  device.linkOpener.installedSchemes = ['vnd.youtube'];
  return device;
}

function findViewedStatus() {
  return screen.findByRole('radio', { name: 'Viewed', checked: true });
}

test('after the trial, the original still opens and becomes Viewed', async () => {
  const device = await renderVideoDetail({ firstSaveAt: 0 });

  await pressControl('Open in YouTube');

  expect(await findViewedStatus()).toBeOnTheScreen();
  expect(device.linkOpener.openedUrls).toEqual([VIDEO_URL]);
});

test('offline, the source opens only after "Open anyway"', async () => {
  const device = await renderVideoDetail();
  device.network.isConnected = false;
  await pressControl('Open in YouTube');
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(device.linkOpener.openedUrls).toEqual([]);

  await pressControl('Open anyway');

  expect(await findViewedStatus()).toBeOnTheScreen();
  expect(device.linkOpener.openedUrls).toEqual([VIDEO_URL]);
});

test('a link that the system cannot open is reported and not logged', async () => {
  const device = await renderVideoDetail();
  jest.spyOn(device.linkOpener, 'openUrl').mockRejectedValue(new Error('No activity found'));

  await pressControl('Open in YouTube');

  expect(await screen.findByText('This link couldn’t be opened')).toBeOnTheScreen();
  expect(await countRows(device.database, 'openEvent')).toBe(0);
});

test('the source opens even when its event cannot be written', async () => {
  const device = await renderVideoDetail();
  await failSql(device, 'INTO openEvent');

  await pressControl('Open in YouTube');

  expect(await screen.findByText('Opened, but not added to History')).toBeOnTheScreen();
  expect(device.linkOpener.openedUrls).toEqual([VIDEO_URL]);
});
