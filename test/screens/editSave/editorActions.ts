import { screen } from '@testing-library/react-native';

import type { TestDevice } from '@test/support/createTestDevice';
import { renderSaveDetail } from '@test/support/renderSaveDetail';
import { listStoredSaves } from '@test/support/testRows';
import { pressControl } from '@test/support/userActions';

/** Stores a save and opens its form through the Save Detail button `buttonName`. */
export async function openEditor(
  fields: Parameters<typeof renderSaveDetail>[0] = {},
  buttonName = 'Edit'
) {
  const device = await renderSaveDetail(fields);
  await pressControl(buttonName);
  await screen.findByLabelText('Your title', { includeHiddenElements: true });
  return device;
}

/** Presses Done, waits for Save Detail, and returns the stored save. */
export async function submitEditor(device: TestDevice) {
  await pressControl('Done');
  await screen.findByRole('button', { name: 'Edit' });
  const [storedSave] = await listStoredSaves(device);
  return storedSave!;
}
