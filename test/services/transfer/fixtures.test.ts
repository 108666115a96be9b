// The fixtures were written by version 1 of each format. They must stay readable, and unchanged.
import { getAttachmentUri } from '@/services/attachments/attachmentPaths';
import { createTestDevice } from '@test/support/createTestDevice';
import { snapshotVault } from '@test/support/snapshotVault';
import { listStoredSaves } from '@test/support/testRows';
import { importContent, readFixture, restoreContent } from '@test/support/transferFiles';

const EXPECTED_SAVES = [
  { url: 'https://example.com/dovetails', archived: true },
  { personalTitle: 'Борщ 🍲', note: 'Roast the beets.' },
  {
    url: 'https://www.youtube.com/watch?v=aB3dE_f-9Xk',
    sourceKind: 'youtube',
    contentType: 'video',
    originalTitle: 'Travis picking, slowed down',
    creator: 'Fretwork Lessons',
    imageUrl: 'https://images.example/picking.jpg',
    personalTitle: 'Picking pattern',
    note: 'Keep the thumb steady.',
    takeaway: 'Bass first, melody later.',
    purpose: 'Learn',
    favourite: true,
    viewStatus: 'Viewed',
    moments: [
      { label: 'Shared moment', seconds: 95, fromLink: true },
      { label: 'Pinch', seconds: 240, fromLink: false },
    ],
    checklistItems: [
      { text: 'Thumb alone', done: true },
      { text: 'Add the melody', done: false },
    ],
    relatedLinks: [{ url: 'https://example.org/tabs', label: 'Tabs' }],
    attachments: [
      { name: 'hand.png', kind: 'image', mime: 'image/png' },
      { name: 'chords.txt', kind: 'file', mime: 'text/plain' },
    ],
    topicIds: [expect.any(String)],
  },
];

describe.each([
  ['package-v1.zip', importContent],
  ['backup-v1.zip', restoreContent],
] as const)('%s', (fileName, loadContent) => {
  test('gives its saves with all of their context', async () => {
    const device = await createTestDevice();

    await loadContent(device, readFixture(fileName));

    expect(await listStoredSaves(device)).toMatchObject(EXPECTED_SAVES);
  });

  test('gives its attachment files, with their extensions', async () => {
    const device = await createTestDevice();

    await loadContent(device, readFixture(fileName));

    const [, , save] = await listStoredSaves(device);
    const uri = getAttachmentUri(device.fileSystem, save!.attachments[1]!.localPath);
    expect(uri.endsWith('.txt')).toBe(true);
    expect(await device.fileSystem.readText(uri)).toBe('C G Am F');
  });
});

test('backup-v1.zip gives its Topics, Try Lists, History and recent searches', async () => {
  const device = await createTestDevice();

  await restoreContent(device, readFixture('backup-v1.zip'));

  expect((await snapshotVault(device)).tables).toMatchObject({
    topic: [{ name: 'Guitar' }, { name: 'Кухня' }],
    tryList: [{ name: 'This month', status: 'Active', resultNote: 'Going well' }],
    tryEntry: [{ outcome: 'Worked', resultNote: 'Clean at 80 bpm' }, { outcome: 'Planned' }],
    openEvent: [{ momentId: expect.any(String) }],
    recentSearch: [{ text: 'thumb' }],
  });
});
