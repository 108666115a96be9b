import { registerRootComponent } from 'expo';
import { fetch } from 'expo/fetch';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceAdapters } from '@/platform/createDeviceAdapters';
import { createStoreBilling } from '@/platform/createStoreBilling';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { createPreviewFetcher } from '@/services/preview/createPreviewFetcher';

import { storeBillingModule } from './modules/store-billing';

const adapters: PlatformAdapters = {
  ...createDeviceAdapters(),
  billing: createStoreBilling(storeBillingModule),
  previewFetcher: createPreviewFetcher(fetch),
};

registerRootComponent(() => createElement(App, { adapters }));
