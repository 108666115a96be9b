import { createI18n } from '@/i18n/createI18n';
import { createEditSaveSchema } from '@/screens/editSave/createEditSaveSchema';
import { buildFormValues, type EditSaveValues } from '@/screens/editSave/editSaveValues';
import { buildTestSave } from '@test/support/testRows';

const schema = createEditSaveSchema(createI18n('en').t);

function listErrors(values: Partial<EditSaveValues>) {
  const { error } = schema.safeParse({ ...buildFormValues(buildTestSave()), ...values });
  return (error?.issues ?? []).map(issue => `${issue.path.join('.')}: ${issue.message}`);
}

const buildMoment = (time: string, label = '') => ({ moments: [{ storedId: null, time, label }] });
const buildLink = (url: string, label = '') => ({ relatedLinks: [{ storedId: null, url, label }] });
const buildStep = (text: string) => ({ steps: [{ storedId: null, text, done: false }] });

test.each([
  ['12:75', 'Seconds go up to 59, like 12:48'],
  ['1:02:60', 'Seconds go up to 59, like 12:48'],
  ['1:75:00', 'Enter a time like 1:35 or 1:02:03'],
  ['soon', 'Enter a time like 1:35 or 1:02:03'],
  ['', 'Enter a time like 1:35 or 1:02:03'],
])('rejects the time %j of a labelled moment', (time, expectedMessage) => {
  expect(listErrors(buildMoment(time, 'Melody'))).toEqual([`moments.0.time: ${expectedMessage}`]);
});

test.each([
  ['', 'Paste or type a link first'],
  ['javascript:void(0)', 'There’s no web link here. It should look like example.com/page'],
  ['https://example.com/a https://example.com/b', 'Put each link in its own row'],
])('rejects the URL %j of a labelled link', (url, expectedMessage) => {
  expect(listErrors(buildLink(url, 'Tab'))).toEqual([`relatedLinks.0.url: ${expectedMessage}`]);
});

test('accepts wholly blank rows', () => {
  expect(listErrors({ ...buildMoment(' ', ' '), ...buildStep(' '), ...buildLink(' ') })).toEqual(
    []
  );
});

test.each<[string, number, (text: string) => Partial<EditSaveValues>]>([
  ['note', 50_000, note => ({ note })],
  ['takeaway', 50_000, takeaway => ({ takeaway })],
  ['moments.0.label', 80, label => buildMoment('95', label)],
  ['steps.0.text', 200, buildStep],
  ['relatedLinks.0.label', 200, label => buildLink('example.com/a', label)],
])('limits %s to %i characters', (fieldName, maxLength, buildValues) => {
  expect(listErrors(buildValues('a'.repeat(maxLength)))).toEqual([]);
  expect(listErrors(buildValues('a'.repeat(maxLength + 1)))).toEqual([
    `${fieldName}: Use at most ${maxLength.toLocaleString('en')} characters`,
  ]);
});
