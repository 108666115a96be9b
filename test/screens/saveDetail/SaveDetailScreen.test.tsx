import { screen, waitFor } from '@testing-library/react-native';

import { countRows } from '@/database/rows';
import { createTestDevice, type TestDevice } from '@test/support/createTestDevice';
import { failSql } from '@test/support/failSql';
import { renderApp } from '@test/support/renderApp';
import { renderSaveDetail } from '@test/support/renderSaveDetail';
import { insertTestSave, insertTestTopic, listStoredSaves } from '@test/support/testRows';
import { pressControl } from '@test/support/userActions';

const ENDED_TRIAL = { firstSaveAt: 0 };
const ONE_STEP = { checklistItems: [{ text: 'Thumb alone' }] };

function waitForStoredSave(device: TestDevice, expectedFields: object) {
  return waitFor(async () => expect(await listStoredSaves(device)).toMatchObject([expectedFields]));
}

test('a bare link has an "Add…" chip in place of each section', async () => {
  await renderSaveDetail();

  const chipNamePattern = /^Add (takeaway|note|moment|step|attachment|related link)$/;
  expect(screen.getAllByText(chipNamePattern)).toHaveLength(6);
  expect(screen.queryByRole('heading', { name: 'Moments' })).not.toBeOnTheScreen();
});

test('a section with content has no chip', async () => {
  await renderSaveDetail({ takeaway: 'Thumb first' });

  expect(screen.getByText('Thumb first')).toBeOnTheScreen();
  expect(screen.queryByText('Add takeaway')).not.toBeOnTheScreen();
});

test('"Add moment" opens Edit with a new moment row', async () => {
  await renderSaveDetail();

  await pressControl('Add moment');

  expect(await screen.findByLabelText('Moment time')).toBeOnTheScreen();
});

test('a moment is marked when its provider cannot open at a time', async () => {
  await renderSaveDetail({ url: 'https://example.com/talk', moments: [{}] });

  expect(screen.getByText('Time not supported')).toBeOnTheScreen();
});

test('40 moments start collapsed, and "Show all" reveals the last', async () => {
  const moments = Array.from({ length: 40 }, (_, seconds) => ({
    label: `Bar ${seconds}`,
    seconds,
  }));
  await renderSaveDetail({ moments });
  expect(screen.queryByText('Bar 39')).not.toBeOnTheScreen();

  await pressControl('Show all 40');

  expect(await screen.findByText('Bar 39')).toBeOnTheScreen();
});

test('a long note shows an excerpt, and "Read all" reveals its end', async () => {
  await renderSaveDetail({ note: `${'Keep the bass steady. '.repeat(200)}Finally relax.` });
  expect(screen.queryByText('Finally relax.', { exact: false })).not.toBeOnTheScreen();

  await pressControl('Read all');

  expect(await screen.findByText('Finally relax.', { exact: false })).toBeOnTheScreen();
});

test('ticking a step updates the checklist count', async () => {
  await renderSaveDetail(ONE_STEP);

  await pressControl('Thumb alone', 'checkbox');

  expect(await screen.findByText('Checklist · 1 of 1')).toBeOnTheScreen();
});

test.each([
  ['Thumb alone', 'checkbox'],
  ['Favourite', 'checkbox'],
  ['Viewed', 'radio'],
] as const)('"%s" is checked before its write commits', async (name, role) => {
  const device = await renderSaveDetail(ONE_STEP);
  const connection = await device.sqlDriver.openConnection();
  let resolveWrite!: () => void;
  const pendingWrite = new Promise<void>(resolve => {
    resolveWrite = resolve;
  });
  connection.run = () => pendingWrite;

  await pressControl(name, role);

  expect(await screen.findByRole(role, { name, checked: true })).toBeOnTheScreen();
  resolveWrite();
});

test('a tick that cannot be written is reported and reverted', async () => {
  const device = await renderSaveDetail(ONE_STEP);
  await failSql(device, 'UPDATE checklistItem');

  await pressControl('Thumb alone', 'checkbox');

  expect(await screen.findByText('That change wasn’t saved', { exact: false })).toBeOnTheScreen();
  expect(
    await screen.findByRole('checkbox', { name: 'Thumb alone', checked: false })
  ).toBeOnTheScreen();
});

test.each([
  ['Thumb alone', 'checkbox'],
  ['Add note', 'button'],
] as const)('after the trial, "%s" opens the paywall', async (name, role) => {
  await renderSaveDetail(ONE_STEP, ENDED_TRIAL);

  await pressControl(name, role);

  expect(await screen.findByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
});

test('after the trial, the viewing status can still be reset', async () => {
  const device = await renderSaveDetail({ viewStatus: 'Viewed' }, ENDED_TRIAL);

  await pressControl('Unviewed', 'radio');

  await waitForStoredSave(device, { viewStatus: 'Unviewed' });
});

test('a related link opens without an event in History', async () => {
  const url = 'https://example.org/tab';
  const device = await renderSaveDetail({ relatedLinks: [{ url, label: 'The tab' }] });

  await pressControl('The tab', 'link');

  expect(await screen.findByText(url)).toBeOnTheScreen();
  expect(await countRows(device.database, 'openEvent')).toBe(0);
});

test('a file that is not an image opens through the share menu', async () => {
  const mime = 'application/pdf';
  const device = await renderSaveDetail({
    attachments: [{ kind: 'file', name: 'Tab.pdf', localPath: 'attachments/tab.pdf', mime }],
  });

  await pressControl('Tab.pdf');

  const uri = expect.stringContaining('/Tab.pdf');
  await waitFor(() => expect(device.shareMenu.sharedFiles).toEqual([{ uri, mime }]));
});

test('"Share link" shares the link as it was saved', async () => {
  const device = await renderSaveDetail({ url: 'https://example.com/guide?page=2' });

  await pressControl('Share link');

  expect(device.shareMenu.sharedUrls).toEqual(['https://example.com/guide?page=2']);
});

test('"Share package" hands a zip file to the share menu', async () => {
  const device = await renderSaveDetail();

  await pressControl('Share package');
  await pressControl('Create package');

  await waitFor(() =>
    expect(device.shareMenu.sharedFiles).toMatchObject([{ mime: 'application/zip' }])
  );
});

test('Archive in the menu marks the save as archived', async () => {
  await renderSaveDetail();

  await pressControl('More actions');
  await pressControl('Archive');

  expect(await screen.findByText('Archived')).toBeOnTheScreen();
});

test('an archived save is restored from its banner', async () => {
  const device = await renderSaveDetail();
  await pressControl('More actions');
  await pressControl('Archive');

  await pressControl('Restore');

  await waitForStoredSave(device, { archived: false });
});

test('a confirmed Delete removes the save and returns to the Vault', async () => {
  const device = await renderSaveDetail();
  await pressControl('More actions');
  await pressControl('Delete');
  await screen.findByText('Delete this save?');

  await pressControl('Delete');

  expect(await screen.findByRole('button', { name: 'Paste link' })).toBeOnTheScreen();
  expect(await listStoredSaves(device)).toEqual([]);
});

test('Back skips an earlier Save Detail of a deleted save', async () => {
  const device = await createTestDevice();
  const topic = await insertTestTopic(device, 'Guitar');
  await insertTestSave(device, { personalTitle: 'Lesson', topicIds: [topic.id] });
  await renderApp(device);
  for (const name of ['Lesson', 'Guitar', 'Lesson', 'More actions', 'Delete']) {
    await pressControl(name);
  }
  await screen.findByText('Delete this save?');
  await pressControl('Delete');
  await screen.findByText('No saves in this Topic');

  await pressControl('Back');

  expect(await screen.findByRole('heading', { name: 'Vault' })).toBeOnTheScreen();
});
