import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import type { TestDevice } from './createTestDevice';

type ControlRole = 'button' | 'checkbox' | 'radio' | 'link';

/** Waits for the control with the accessible name `name`, then presses it. */
export async function pressControl(name: string | RegExp, role: ControlRole = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

/** Replaces the text of the field labelled `label`, as a paste does. */
export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pasteText(device: TestDevice, text: string) {
  device.clipboard.text = text;
  await pressControl('Paste link');
}

export function shareText(device: TestDevice, text: string, title?: string) {
  return act(async () => device.sendShare(text, title));
}
