import { buildSaveChanges } from '@/screens/editSave/buildSaveChanges';
import {
  BLANK_MOMENT,
  BLANK_RELATED_LINK,
  BLANK_STEP,
  buildFormValues,
  type EditSaveValues,
} from '@/screens/editSave/editSaveValues';
import { buildTestSave } from '@test/support/testRows';

const SAVE = buildTestSave({ moments: [{ id: 'shared', seconds: 95, fromLink: true }] });

function buildChanges(values: Partial<EditSaveValues>) {
  return buildSaveChanges(SAVE, { ...buildFormValues(SAVE), ...values }, () => 'generated');
}

test.each([
  ['95', 95],
  ['1:35', 95],
  ['1:02:03', 3723],
])('converts the time %s to %i seconds', (time, seconds) => {
  expect(buildChanges({ moments: [{ ...BLANK_MOMENT, time }] }).moments).toEqual([
    { id: 'generated', saveId: SAVE.id, seconds, label: '', fromLink: false },
  ]);
});

test('an untouched moment keeps its id and fromLink', () => {
  expect(buildChanges({}).moments).toEqual(SAVE.moments);
});

test('a moment whose time changed is no longer fromLink', () => {
  const { moments } = buildChanges({ moments: [{ storedId: 'shared', time: '2:00', label: '' }] });

  expect(moments).toMatchObject([{ id: 'shared', fromLink: false }]);
});

test('drops blank rows', () => {
  const changes = buildChanges({
    moments: [BLANK_MOMENT],
    steps: [BLANK_STEP],
    stepOrder: [0],
    relatedLinks: [BLANK_RELATED_LINK],
  });

  expect(changes).toMatchObject({ moments: [], checklistItems: [], relatedLinks: [] });
});

test.each(['example.com/tab', 'The tab – https://example.com/tab'])(
  'extracts the related link in %j',
  url => {
    const { relatedLinks } = buildChanges({ relatedLinks: [{ ...BLANK_RELATED_LINK, url }] });

    expect(relatedLinks).toMatchObject([{ url: 'https://example.com/tab' }]);
  }
);

test('omits an untouched content type, so that a refined type is not reverted', () => {
  expect(buildChanges({})).not.toHaveProperty('contentType');
});
