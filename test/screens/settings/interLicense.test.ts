import { readFileSync } from 'node:fs';

import interLicenseParagraphs from '@/screens/settings/interLicense.json';

/** Matches white space and rules such as `-----`. */
const SEPARATOR_PATTERN = /(?:\s|-{3,})+/g;

test('the licence in About is the text that ships with the font', () => {
  const licensePath = require.resolve('@expo-google-fonts/inter/LICENSE_FONT');
  const expectedText = readFileSync(licensePath, 'utf8').replace(SEPARATOR_PATTERN, ' ').trim();

  expect(interLicenseParagraphs.join(' ')).toBe(expectedText);
});
