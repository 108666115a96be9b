import { isPastedChange } from '@/screens/capture/isPastedChange';

test.each([
  ['into an empty field', '', 'https://example.com/dal'],
  ['over a link of the same length', 'https://example.com/dal', 'https://youtu.be/aB3dE_'],
  ['before the existing text', 'example.com/dal', 'example.org/tea example.com/dal'],
])('detects a paste %s', (_, previousText, text) => {
  expect(isPastedChange(previousText, text)).toBe(true);
});

test.each([
  ['a typed character', 'example.co', 'example.com'],
  ['a character typed in the middle', 'exmple.com/red-lentil-dal', 'example.com/red-lentil-dal'],
  ['a deleted selection', 'example.com/red-lentil-dal', 'example.com/'],
])('does not treat %s as a paste', (_, previousText, text) => {
  expect(isPastedChange(previousText, text)).toBe(false);
});
