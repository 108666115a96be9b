import fc from 'fast-check';

import { mergeSaves } from '@/utils/saves/mergeSaves';
import { buildTestSave } from '@test/support/testRows';

function mergeFields(existingFields, incomingFields) {
  return mergeSaves(buildTestSave(existingFields), buildTestSave(incomingFields));
}

test('an empty field is filled, and a set one is kept', () => {
  const merged = mergeFields({ purpose: 'Learn' }, { purpose: 'Fun', creator: 'Asha' });

  expect(merged).toMatchObject({ purpose: 'Learn', creator: 'Asha' });
});

test('differing text is appended, even when it is part of the existing text', () => {
  expect(mergeFields({ note: 'Do not stir' }, { note: 'stir' }).note).toBe('Do not stir\n\nstir');
});

test('a second personal title is kept in the note', () => {
  const merged = mergeFields({ personalTitle: 'Dal' }, { personalTitle: 'Tuesday dinner' });

  expect(merged).toMatchObject({ personalTitle: 'Dal', note: 'Tuesday dinner' });
});

test('a moment from a link is not added at a second that has one', () => {
  const merged = mergeFields(
    { moments: [{ seconds: 95, label: 'Solo' }] },
    { moments: [{ seconds: 95, label: 'Shared moment', fromLink: true }] }
  );

  expect(merged.moments).toMatchObject([{ label: 'Solo' }]);
});

test('missing steps follow the existing ones', () => {
  const merged = mergeFields(
    { id: 'existing', checklistItems: [{ text: 'Soak', done: true }] },
    { checklistItems: [{ text: 'Boil' }, { text: 'Soak' }] }
  );

  expect(merged.checklistItems).toMatchObject([
    { saveId: 'existing', text: 'Soak', done: true, position: 0 },
    { saveId: 'existing', text: 'Boil', position: 1 },
  ]);
});

test.each([
  [true, false],
  [false, true],
])('favourite %p merged with favourite %p is a favourite', (existing, incoming) => {
  expect(mergeFields({ favourite: existing }, { favourite: incoming }).favourite).toBe(true);
});

test('another form of a related link is not added', () => {
  const merged = mergeFields(
    { relatedLinks: [{ url: 'https://youtu.be/abc' }] },
    { relatedLinks: [{ url: 'https://www.youtube.com/watch?v=abc' }] }
  );

  expect(merged.relatedLinks).toMatchObject([{ url: 'https://youtu.be/abc' }]);
});

test.each([
  ['https://short.example/a', 'https://example.com/dal'],
  ['https://example.com/dal', null],
])('%s merged with a resolved short link has the resolved key %p', (url, expectedKey) => {
  const merged = mergeFields(
    { url },
    { url: 'https://short.example/a', resolvedNormalizedUrl: 'https://example.com/dal' }
  );

  expect(merged.resolvedNormalizedUrl).toBe(expectedKey);
});

test('merging twice changes nothing', () => {
  const text = fc.constantFrom('', 'a', 'b', 'a\nb', ' a ');
  const fields = fc.record({
    personalTitle: fc.option(text),
    note: text,
    takeaway: text,
    moments: fc.array(fc.record({ seconds: fc.nat(3), label: text, fromLink: fc.boolean() })),
    checklistItems: fc.array(fc.record({ text })),
    attachments: fc.array(fc.record({ name: text })),
  });

  const property = fc.property(fields, fields, (existingFields, incomingFields) => {
    const incoming = buildTestSave(incomingFields);
    const mergedOnce = mergeSaves(buildTestSave(existingFields), incoming);

    expect(mergeSaves(mergedOnce, incoming)).toEqual(mergedOnce);
  });

  fc.assert(property, { seed: 11 });
});
