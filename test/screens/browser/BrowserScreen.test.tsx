import { act, renderHook, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useBrowserPage } from '@/screens/browser/useBrowserPage';
import { FakeWebPage } from '@dev/fakes/FakeWebPage';
import { renderSaveDetail } from '@test/support/renderSaveDetail';
import { pressControl } from '@test/support/userActions';

const FIRST_URL = 'https://www.example.com/guide';
const SECOND_PAGE = { url: 'https://example.org/part-2', title: 'Part two', canGoBack: true };

async function renderBrowser() {
  const device = await renderSaveDetail({ url: FIRST_URL });
  await pressControl('Open original');
  await screen.findByText('Sample page');
  return device;
}

function getWebPageProps() {
  return screen.UNSAFE_getByType(FakeWebPage).props;
}

function emitPageEvent(handlerName: string, ...values: unknown[]) {
  return act(async () => getWebPageProps()[handlerName](...values));
}

test('the header shows the title and host of the current page', async () => {
  await renderBrowser();

  await emitPageEvent('onStateChange', SECOND_PAGE);

  expect(await screen.findByRole('heading', { name: 'Part two' })).toBeOnTheScreen();
  expect(screen.getByText('example.org')).toBeOnTheScreen();
});

test('a progress bar shows only while the page loads', async () => {
  await renderBrowser();
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();

  await emitPageEvent('onProgress', 0.4);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test.each([
  ['Previous page', 'goBack'],
  ['Reload', 'reload'],
])('"%s" calls %s on the page', async (label, methodName) => {
  await renderBrowser();
  await emitPageEvent('onStateChange', SECOND_PAGE);
  const method = jest.spyOn(getWebPageProps().ref.current, methodName);

  await pressControl(label);

  expect(method).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('the back button returns to the previous page', async () => {
    await renderBrowser();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await emitPageEvent('onStateChange', SECOND_PAGE);
    const goBack = jest.spyOn(getWebPageProps().ref.current, 'goBack');

    addListener.mock.lastCall[1]();

    expect(goBack).toHaveBeenCalledTimes(1);
  });
}

test('sharing and the system browser get the current URL, not the first', async () => {
  const device = await renderBrowser();
  await emitPageEvent('onStateChange', SECOND_PAGE);

  await pressControl('Share link');
  await pressControl('Open in browser');

  expect(device.shareMenu.sharedUrls).toEqual([SECOND_PAGE.url]);
  expect(device.linkOpener.openedUrls).toEqual([SECOND_PAGE.url]);
});

test('an http link in the page goes to the system browser', async () => {
  const device = await renderBrowser();

  const shouldLoad = getWebPageProps().shouldLoadUrl('http://example.org/', true);

  expect(shouldLoad).toBe(false);
  expect(device.linkOpener.openedUrls).toEqual(['http://example.org/']);
});

test('the browser closes when its first URL redirects to a PDF', async () => {
  await renderBrowser();
  await emitPageEvent('onStateChange', { url: FIRST_URL, title: '', canGoBack: false });

  await emitPageEvent('shouldLoadUrl', 'https://example.com/guide.pdf', true);

  expect(await screen.findByRole('button', { name: 'Open original' })).toBeOnTheScreen();
});

test('a new window opens in the app', async () => {
  await renderBrowser();

  await emitPageEvent('onOpenWindow', SECOND_PAGE.url);

  expect(await screen.findByText(SECOND_PAGE.url)).toBeOnTheScreen();
});

test.each([
  ['Try again', SECOND_PAGE.url],
  ['Previous page', FIRST_URL],
])('after a load error, "%s" loads %s', async (label, expectedUrl) => {
  await renderBrowser();
  await emitPageEvent('onStateChange', SECOND_PAGE);
  await emitPageEvent('onError');
  expect(screen.getByText('This page didn’t load')).toBeOnTheScreen();

  await pressControl(label);

  expect(await screen.findByText(expectedUrl)).toBeOnTheScreen();
});

test('a first URL that is not https starts in the error state', () => {
  const { result } = renderHook(() => useBrowserPage('http://example.com/', { current: null }));

  expect(result.current.hasFailed).toBe(true);
});
