import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { renderSaveDetail } from '@test/support/renderSaveDetail';
import { fillField, pressControl, shareText } from '@test/support/userActions';

import { openEditor, submitEditor } from './editorActions';

const STEPS = [{ text: 'Mix', done: true }, { text: 'Knead' }, { text: 'Bake' }];

const focusMock = jest.mocked(TextInput.prototype.focus);
beforeEach(() => focusMock.mockClear());

function getFocusedField() {
  const { props } = (focusMock.mock.contexts.at(-1) ?? {}) as Partial<TextInput>;
  return { label: props?.['aria-label'], value: props?.value };
}

function expectFocus(label: string, value: string) {
  return waitFor(() => expect(getFocusedField()).toEqual({ label, value }));
}

function pressReturn(label: string) {
  return fireEventAsync(screen.getByLabelText(label), 'submitEditing');
}

test('stores every editable field and keeps the original title', async () => {
  const device = await openEditor({ originalTitle: 'Fingerpicking' });

  await fillField('Your title', 'Slow picking');
  await fillField('Key takeaway', 'Thumb first');
  await pressControl('Add moment');
  await fillField('Moment time', '95');
  await fillField('Moment label', 'The roll');
  await pressControl('Add step');
  await fillField('Step 1', 'Thumb alone');
  await fillField('Note', 'Slow enough');
  await pressControl('Add link');
  await fillField('Related link', 'example.com/tab');
  await fillField('Link label', 'Tab');
  await pressControl('Learn');
  await pressControl('Video');

  expect(await submitEditor(device)).toMatchObject({
    originalTitle: 'Fingerpicking',
    personalTitle: 'Slow picking',
    takeaway: 'Thumb first',
    moments: [{ seconds: 95, label: 'The roll' }],
    checklistItems: [{ text: 'Thumb alone', done: false }],
    note: 'Slow enough',
    relatedLinks: [{ url: 'https://example.com/tab', label: 'Tab' }],
    purpose: 'Learn',
    contentType: 'video',
  });
});

test.each([
  ['Add takeaway', 'Key takeaway'],
  ['Add note', 'Note'],
  ['Add moment', 'Moment time'],
  ['Add step', 'Step 4'],
  ['Add related link', 'Related link'],
])('"%s" on Save Detail focuses an empty "%s" field', async (buttonName, expectedLabel) => {
  await openEditor({ moments: [{}], checklistItems: STEPS, relatedLinks: [{}] }, buttonName);

  await expectFocus(expectedLabel, '');
});

test('"Add to existing" focuses the label of the new moment', async () => {
  const url = 'https://youtu.be/aB3dE_f-9Xk';
  const device = await renderSaveDetail({ url, moments: [{ seconds: 10 }, { seconds: 900 }] });
  await shareText(device, `${url}?t=440`);

  await pressControl('Add to existing');

  await expectFocus('Moment label', 'Shared moment');
});

test('Return in the label of the last moment starts the next moment', async () => {
  await openEditor({ moments: [{ label: 'The roll' }] });

  await pressReturn('Moment label');

  await expectFocus('Moment time', '');
});

test('Done shows the errors and focuses the topmost', async () => {
  await openEditor({ relatedLinks: [{}] });
  await fillField('Related link', 'the tab');
  await pressControl('Add moment');
  await fillField('Moment time', '12:75');
  focusMock.mockClear();

  await pressControl('Done');

  expect(await screen.findByText('Seconds go up to 59, like 12:48')).toBeOnTheScreen();
  expect(screen.getByText(/There’s no web link here/)).toBeOnTheScreen();
  await expectFocus('Moment time', '12:75');
});

test('leaving with changes asks first', async () => {
  await openEditor({ checklistItems: STEPS });
  await fillField('Step 2', 'Fold');

  await pressControl('Cancel');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('leaving with only a blank row does not ask', async () => {
  await openEditor();
  await pressControl('Add moment');

  await pressControl('Cancel');

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('typing re-renders no other field', async () => {
  await openEditor({ moments: [{}], checklistItems: STEPS, relatedLinks: [{}] });
  const labels = ['Your title', 'Step 2', 'Note', 'Related link'];
  const previousProps = labels.map(label => screen.getByLabelText(label).props);

  await fireEventAsync.changeText(screen.getByLabelText('Step 1'), 'Mix well');
  await fireEventAsync.changeText(screen.getByLabelText('Moment label'), 'The roll');

  const renderedLabels = labels.filter(
    (label, index) => screen.getByLabelText(label).props !== previousProps[index]
  );
  expect(renderedLabels).toEqual([]);
});

describe('moments', () => {
  test('Return moves from the time to the label', async () => {
    await openEditor({ moments: [{ label: 'The roll' }] });

    await pressReturn('Moment time');

    await expectFocus('Moment label', 'The roll');
  });

  test.each([
    ['Moment time', '0:00 Intro 1:35 The roll'],
    ['Moment label', '0:00 Intro\n1:35 The roll'],
  ])('a chapter list pasted into "%s" adds every chapter', async (label, text) => {
    const device = await openEditor({}, 'Add moment');

    await fillField(label, text);

    expect((await submitEditor(device)).moments).toMatchObject([
      { seconds: 0, label: 'Intro' },
      { seconds: 95, label: 'The roll' },
    ]);
  });

  test('"Paste chapters" adds to the existing moments', async () => {
    const device = await openEditor({ moments: [{ seconds: 60 }] });
    device.clipboard.text = '0:00 Intro\n1:35 The roll';

    await pressControl('Paste chapters');
    await screen.findByText('2 moments added');

    const { moments } = await submitEditor(device);
    expect(moments.map(moment => moment.seconds)).toEqual([0, 60, 95]);
  });

  test.each([
    ['no chapters', 'Buy strings', /^Copy a chapter list first/],
    ['existing chapters', '1:00 Intro', /^These chapters are already here/],
    ['201 chapters', '0:00 Intro\n'.repeat(201), /Copy up to 200 lines/],
  ])('"Paste chapters" explains a clipboard with %s', async (_, text, expectedMessage) => {
    const device = await openEditor({ moments: [{ seconds: 60, label: 'Intro' }] });
    device.clipboard.text = text;

    await pressControl('Paste chapters');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('checklist', () => {
  test('Return adds and focuses the next step', async () => {
    await openEditor({ checklistItems: STEPS });

    await pressReturn('Step 1');

    await expectFocus('Step 2', '');
    expect(screen.getByLabelText('Step 3')).toHaveDisplayValue('Knead');
  });

  test('pasted lines become steps', async () => {
    const device = await openEditor({ checklistItems: STEPS });

    await fillField('Step 2', 'Knead\nRest\n\nShape');

    const { checklistItems } = await submitEditor(device);
    expect(checklistItems.map(item => item.text)).toEqual([
      'Mix',
      'Knead',
      'Rest',
      'Shape',
      'Bake',
    ]);
  });

  test('the "Move down" action reorders a step and keeps it done', async () => {
    const device = await openEditor({ checklistItems: STEPS });

    await fireEventAsync(screen.getByLabelText('Reorder row 1 of 3'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });

    expect((await submitEditor(device)).checklistItems).toMatchObject([
      { text: 'Knead', done: false, position: 0 },
      { text: 'Mix', done: true, position: 1 },
      { text: 'Bake', done: false, position: 2 },
    ]);
  });
});

test('removed rows are deleted, even with invalid text', async () => {
  const device = await openEditor({ moments: [{}], checklistItems: STEPS, relatedLinks: [{}] });
  await fillField('Moment time', '12:75');
  await fillField('Step 2', 'a'.repeat(201));

  await pressControl('Remove moment');
  await pressControl('Remove step 2');
  await pressControl('Remove link');

  expect(await submitEditor(device)).toMatchObject({
    moments: [],
    checklistItems: [{ text: 'Mix' }, { text: 'Bake' }],
    relatedLinks: [],
  });
});
