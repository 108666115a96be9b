import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { renderSaveDetail } from '@test/support/renderSaveDetail';
import { fillField, pressControl } from '@test/support/userActions';

test('a sheet does not reuse the views of the sheet that it replaces', async () => {
  await renderSaveDetail();
  await pressControl('Back');
  fireEvent(await screen.findByRole('button', { name: 'Travis picking' }), 'longPress');
  await pressControl('More actions');
  const menuBackdrop = await screen.findByRole('button', { name: 'Dismiss' });

  await pressControl('Share package');

  expect(menuBackdrop).not.toBeOnTheScreen();
});

test('a text sheet focuses its field only after the previous keyboard has closed', async () => {
  let finishDismissal!: () => void;
  const dismissal = new Promise<void>(resolve => (finishDismissal = resolve));
  jest.mocked(KeyboardController.dismiss).mockReturnValueOnce(dismissal);
  await renderSaveDetail();
  await pressControl('Back');
  await pressControl('Topics');
  await fireEventAsync.press(await screen.findByText('New Topic'));
  await screen.findByLabelText('Name');
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();

  finishDismissal();

  await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
});

test('going back from an edited text sheet asks before it discards the text', async () => {
  await renderSaveDetail();
  await pressControl('Back');
  await pressControl('Topics');
  await fireEventAsync.press(await screen.findByText('New Topic'));
  await fillField('Name', 'Banjo');

  fireEvent(screen.getByRole('heading', { name: 'New Topic' }), 'accessibilityEscape');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
