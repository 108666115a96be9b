import { registerRootComponent } from 'expo';
import { createElement, Suspense } from 'react';
import { Platform } from 'react-native';

import {
  createDevelopmentEnvironment,
  type DevelopmentEnvironment,
} from './createDevelopmentEnvironment';
import type { DevelopmentHost } from './DevelopmentHost';
import { DevelopmentRoot } from './DevelopmentRoot';

/** Imports on demand, because some native modules throw when a browser evaluates them. */
async function createHost(): Promise<DevelopmentHost> {
  if (Platform.OS === 'web')
    return (await import('./browser/createBrowserHost')).createBrowserHost();
  return (await import('./createPhoneHost')).createPhoneHost();
}

async function createEnvironment(): Promise<DevelopmentEnvironment> {
  const environment = await createDevelopmentEnvironment(await createHost());
  // For the debugger's console and the end-to-end tests.
  Object.assign(globalThis, { knackmark: environment });
  return environment;
}

const root = createElement(DevelopmentRoot, { environmentPromise: createEnvironment() });

registerRootComponent(() => createElement(Suspense, null, root));
