import { EventEmitter } from 'node:events';
import { setImmediate as flushNativeCalls } from 'node:timers/promises';

import { renderHook } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';

import { useDeviceShareReceiver } from '@/platform/useDeviceShareReceiver';
import type { IncomingShare } from '@/types/share';

jest.mock('expo-linking', () => ({
  createURL: () => 'knackmark://',
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-share-intent', () => ({
  ...jest.requireActual('expo-share-intent'),
  ShareIntentModule: {},
}));

const LINK = 'https://example.com/recipe';
const FIRST_EXTENSION_URL = 'knackmark://dataUrl=knackmarkShareKey?nonce=1#weburl';
const SECOND_EXTENSION_URL = 'knackmark://dataUrl=knackmarkShareKey?nonce=2#weburl';
const IOS_PAYLOAD = JSON.stringify({ weburls: [{ url: LINK, meta: '{}' }], type: 'weburl' });
const ANDROID_PAYLOAD = { text: LINK, meta: { title: 'Recipe' }, type: 'text' };

/** Models the native module: it stores one payload, and emits it asynchronously on request. */
function createFakeDevice(
  platform: 'ios' | 'android',
  launch?: { payload: unknown; url?: string }
) {
  const emitter = new EventEmitter();
  let storedPayload = launch?.payload;

  const addListener = jest.fn().mockImplementation((eventName, listener) => {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  });

  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(Linking.getLinkingURL).mockReturnValue(launch?.url ?? null);
  jest.mocked(Linking.addEventListener).mockImplementation(addListener);
  Object.assign(ShareIntentModule!, {
    addListener,
    hasShareIntent: () => platform === 'android' && storedPayload !== undefined,
    clearShareIntent() {
      storedPayload = undefined;
    },
    getShareIntent() {
      const value = storedPayload;
      if (value !== undefined) queueMicrotask(() => emitter.emit('onChange', { value }));
    },
  });

  return {
    openUrl: (url: string) => emitter.emit('url', { url }),
    emitPayload: (value: unknown) => emitter.emit('onChange', { value }),
    storePayload(payload: unknown) {
      storedPayload = payload;
    },
  };
}

function renderReceiver() {
  const shares: IncomingShare[] = [];
  const handleShare = (share: IncomingShare) => shares.push(share);
  const { unmount } = renderHook(() => useDeviceShareReceiver(handleShare));
  return { shares, unmount };
}

describe('iOS', () => {
  test('delivers a cold-start share once when its URL also arrives as an event', async () => {
    const device = createFakeDevice('ios', { payload: IOS_PAYLOAD, url: FIRST_EXTENSION_URL });

    const { shares } = renderReceiver();
    device.openUrl(FIRST_EXTENSION_URL);
    await flushNativeCalls();

    expect(shares).toEqual([{ text: LINK, title: null, isLaunchShare: false }]);
  });

  test('delivers the same link again when it is shared again', async () => {
    const device = createFakeDevice('ios');
    const { shares } = renderReceiver();

    for (const url of [FIRST_EXTENSION_URL, SECOND_EXTENSION_URL]) {
      device.storePayload(IOS_PAYLOAD);
      device.openUrl(url);
      await flushNativeCalls();
    }

    expect(shares).toMatchObject([{ text: LINK }, { text: LINK }]);
  });

  test('ignores a URL that the share extension did not open', async () => {
    createFakeDevice('ios', { payload: IOS_PAYLOAD, url: 'knackmark://settings' });

    const { shares } = renderReceiver();
    await flushNativeCalls();

    expect(shares).toEqual([]);
  });
});

describe('Android', () => {
  test('sets isLaunchShare only for the share that started the app', async () => {
    const device = createFakeDevice('android', { payload: ANDROID_PAYLOAD });

    const { shares } = renderReceiver();
    await flushNativeCalls();
    device.emitPayload(ANDROID_PAYLOAD);

    expect(shares).toEqual([
      { text: LINK, title: 'Recipe', isLaunchShare: true },
      { text: LINK, title: 'Recipe', isLaunchShare: false },
    ]);
  });

  test('does not set isLaunchShare for the first share after a normal launch', () => {
    const device = createFakeDevice('android');
    const { shares } = renderReceiver();

    device.emitPayload(ANDROID_PAYLOAD);

    expect(shares).toMatchObject([{ isLaunchShare: false }]);
  });

  test('delivers empty text for a share that has none', () => {
    const device = createFakeDevice('android');
    const { shares } = renderReceiver();

    device.emitPayload({ text: null, type: 'text' });

    expect(shares).toEqual([{ text: '', title: null, isLaunchShare: false }]);
  });
});

test.each([
  ['ios', { payload: IOS_PAYLOAD, url: FIRST_EXTENSION_URL }],
  ['android', { payload: ANDROID_PAYLOAD }],
] as const)('does not repeat a share after a remount on %s', async (platform, launch) => {
  createFakeDevice(platform, launch);
  const firstReceiver = renderReceiver();
  await flushNativeCalls();
  firstReceiver.unmount();

  const secondReceiver = renderReceiver();
  await flushNativeCalls();

  expect(firstReceiver.shares).toHaveLength(1);
  expect(secondReceiver.shares).toEqual([]);
});
