import { act } from '@testing-library/react-native';

import type { TestDevice } from './createTestDevice';

/** Makes every file copy wait until the returned function is called. */
export function pauseCopying({ fileSystem }: TestDevice) {
  const { copyFile } = fileSystem;
  let resumeCopying = () => {};
  const resumption = new Promise<void>(resolve => (resumeCopying = resolve));
  fileSystem.copyFile = (...uris) => resumption.then(() => copyFile(...uris));

  return () => act(async () => resumeCopying());
}
