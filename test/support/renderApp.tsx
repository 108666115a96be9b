import { render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import { FakeWebPage } from '@dev/fakes/FakeWebPage';

import type { TestDevice } from './createTestDevice';

/** Launches the whole app on `device`, and waits until its first screen has loaded. */
export async function renderApp(device: TestDevice) {
  render(<App adapters={{ ...device, WebPage: FakeWebPage }} />);
  await waitFor(
    () => {
      // Counts, because a failed assertion on elements formats their whole fiber trees.
      expect(screen.queryAllByRole('button').length).toBeGreaterThan(0);
      expect(screen.queryAllByRole('progressbar').length).toBe(0);
    },
    // The first launch in a file also transforms the modules that React Native loads lazily.
    { timeout: 100_000, interval: 10 }
  );
}

/** Ends the running app's process and launches it again on `device`. */
export function restartApp(device: TestDevice) {
  screen.unmount();
  return renderApp(device);
}
