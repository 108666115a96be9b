import type { ExportFormat } from '@/services/export/exportTypes';
import type { Language } from '@/types/appState';
import { createTestDevice } from '@test/support/createTestDevice';
import { exportText } from '@test/support/exportText';
import { insertTestSave, insertTestTopic } from '@test/support/testRows';

type SaveFields = NonNullable<Parameters<typeof insertTestSave>[1]> & { topicNames?: string[] };

async function exportSave(
  format: ExportFormat,
  { topicNames = [], ...fields }: SaveFields,
  language?: Language
) {
  const device = await createTestDevice();
  const topicIds = [];
  for (const name of topicNames) topicIds.push((await insertTestTopic(device, name)).id);
  await insertTestSave(device, { url: 'https://example.com/rye', topicIds, ...fields });
  return exportText(device, format, language);
}

describe('Markdown', () => {
  test('writes every part of a save', async () => {
    const text = await exportSave('markdown', {
      url: 'https://www.youtube.com/watch?v=q3Xw9LmT0aE',
      personalTitle: 'Travis picking',
      originalTitle: 'Lesson 4',
      creator: 'Fretwork',
      purpose: 'Learn',
      favourite: true,
      archived: true,
      topicNames: ['Guitar', 'Theory'],
      takeaway: 'Thumb first',
      note: 'Start slowly\nThen speed up\n\nDaily',
      moments: [{ seconds: 95, label: 'Pattern' }],
      checklistItems: [{ text: 'Tune', done: true }, { text: 'Record' }],
      relatedLinks: [{ url: 'https://example.org/tab', label: 'Tab' }],
    });

    expect(text.split('\n\n')).toEqual([
      '# Knackmark saves',
      '## [Travis picking](https://www.youtube.com/watch?v=q3Xw9LmT0aE)',
      'Lesson 4 · Fretwork · 2027-03-15 · Learn · Favourite · Archived',
      '**Topics:** Guitar · Theory',
      '### Key takeaway',
      'Thumb first',
      '### Note',
      'Start slowly  \nThen speed up',
      'Daily',
      '### Moments',
      '- [1:35](https://www.youtube.com/watch?v=q3Xw9LmT0aE&t=95s) Pattern',
      '### Checklist',
      '- [x] Tune\n- [ ] Record',
      '### Related links',
      '- [Tab](https://example.org/tab)\n',
    ]);
  });

  test('omits empty sections', async () => {
    expect(await exportSave('markdown', { personalTitle: 'Rye' })).toBe(
      '# Knackmark saves\n\n## [Rye](https://example.com/rye)\n\nexample.com · 2027-03-15\n'
    );
  });

  test('writes a moment as plain text when its provider has no timestamped links', async () => {
    const text = await exportSave('markdown', { moments: [{ seconds: 95, label: 'Fold' }] });

    expect(text).toContain('\n- 1:35 Fold\n');
  });

  test.each([
    ['<b>*hot*</b>', '\\<b\\>\\*hot\\*\\</b\\>'],
    ['![a](b)', '!\\[a\\](b)'],
    ['# one', '\\# one'],
    ['    - salt', '\\- salt'],
    ['1. Mix', '1\\. Mix'],
    ['===', '\\==='],
    ['salt & &amp;', 'salt & \\&amp;'],
  ])('escapes the note %s', async (note, expectedLine) => {
    expect(await exportSave('markdown', { note })).toContain(`\n${expectedLine}\n`);
  });

  test('keeps a URL inside its link', async () => {
    const text = await exportSave('markdown', { url: 'https://example.com/a) <b>' });

    expect(text).toContain('](https://example.com/a\\)%20%3Cb%3E)\n');
  });
});

describe('CSV', () => {
  test.each([
    ['en', '\ufeff"Title","URL"'],
    ['uk', '\ufeff"Title";"URL"'],
  ] as const)('starts as Excel expects in %s', async (language, expectedStart) => {
    const text = await exportSave('csv', {}, language);

    expect(text.slice(0, expectedStart.length)).toBe(expectedStart);
  });

  test.each(['=1+1', '+1', '-1', '@A1', '\t=1', '=1\n+1'])('escapes the formula %j', async note => {
    expect(await exportSave('csv', { note })).toContain(`,"'${note}",`);
  });

  test('writes the checklist, moments and related links as text', async () => {
    const text = await exportSave('csv', {
      checklistItems: [{ text: 'Mix', done: true }, { text: 'Bake' }],
      moments: [{ seconds: 95, label: 'Fold' }],
      relatedLinks: [{ url: 'https://example.org/flour', label: 'Flour' }],
    });

    expect(text).toContain('"[x] Mix\n[ ] Bake","[1:35] Fold","Flour: https://example.org/flour"');
  });
});

describe('HTML', () => {
  test('lists a save once, in the group of its first Topic', async () => {
    const text = await exportSave('html', {
      personalTitle: 'Rye',
      note: 'Bake hot',
      topicNames: ['Bread', 'Salt, fat'],
      createdAt: 1_709_629_950_000,
      updatedAt: 1_709_629_960_000,
    });

    expect(text.split('\n').map(line => line.trim())).toEqual([
      '<!DOCTYPE NETSCAPE-Bookmark-file-1>',
      '<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">',
      '<TITLE>Bookmarks</TITLE>',
      '<H1>Bookmarks</H1>',
      '<DL><p>',
      '<DT><H3>Bread</H3>',
      '<DL><p>',
      expect.stringContaining(
        '<DT><A HREF="https://example.com/rye" ADD_DATE="1709629950" LAST_MODIFIED="1709629960" TAGS="Bread,Salt fat" '
      ),
      '<DD>Bake hot',
      '</DL><p>',
      '</DL><p>',
      '',
    ]);
  });

  const markup = '"><script>';

  test.each([
    { personalTitle: markup },
    { note: markup },
    { takeaway: markup },
    { topicNames: [markup] },
    { url: `https://example.com/${markup}` },
  ])('escapes %j', async fields => {
    const text = await exportSave('html', fields);

    expect(text).toContain('&quot;&gt;&lt;script&gt;');
    expect(text).not.toContain('<script>');
  });
});
