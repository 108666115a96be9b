import { fireEventAsync, screen } from '@testing-library/react-native';

import { createLockedDevice } from './createLockedDevice';
import { renderApp } from './renderApp';
import { insertTestSave, insertTestTopic, insertTestTryList } from './testRows';

export const PAYWALL_TITLE = 'Keep adding to your vault';
/** The step of a control path that starts multi-select on the save. */
const LONG_PRESS_STEP = '(long press)';

export async function createLockedVault() {
  const device = await createLockedDevice();
  const topic = await insertTestTopic(device, 'Baking');
  await insertTestTopic(device, 'Guitar');
  const save = await insertTestSave(device, {
    url: 'https://www.youtube.com/watch?v=aB3dE_f-9Xk',
    personalTitle: 'Rye bread',
    checklistItems: [{ text: 'Feed the starter' }],
    topicIds: [topic.id],
  });
  await insertTestTryList(device, { name: 'Weekend' }, [{ saveId: save.id }]);
  await insertTestTryList(device, { name: 'Someday', status: 'Paused' });
  await insertTestTryList(device, { name: 'Last year', status: 'Completed' });
  device.linkOpener.installedSchemes = ['vnd.youtube'];
  return device;
}

export async function renderLockedApp() {
  const device = await createLockedVault();
  await renderApp(device);
  return device;
}

/** Presses each control that `controlPath` names, for example `Settings > FAQ`. */
export async function pressControls(controlPath: string) {
  for (const name of controlPath.split(' > ')) {
    if (name === LONG_PRESS_STEP) {
      await fireEventAsync(await screen.findByText('Rye bread'), 'longPress');
    } else {
      await fireEventAsync.press(await screen.findByLabelText(name));
    }
  }
}
