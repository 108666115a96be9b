import { screen } from '@testing-library/react-native';

import type { AppState } from '@/types/appState';

import { createTestDevice } from './createTestDevice';
import { renderApp } from './renderApp';
import { insertTestSave } from './testRows';
import { pressControl } from './userActions';

/** Launches the app on a device with the one save "Travis picking", and opens its Save Detail. */
export async function renderSaveDetail(
  fields: Parameters<typeof insertTestSave>[1] = {},
  appState: Partial<AppState> = {}
) {
  const device = await createTestDevice(appState);
  await insertTestSave(device, { personalTitle: 'Travis picking', ...fields });
  await renderApp(device);
  await pressControl('Travis picking');
  await screen.findByRole('heading', { name: 'Travis picking' });
  return device;
}
