import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { type AppDriver, test } from '../support/appFixture';

const BOOKMARKS_CSV = [
  'title,url,tags,status',
  'Knife skills,https://example.org/knife-skills,Cooking,unread',
  'Knife skills,https://example.org/knife-skills/,Basics,unread',
  'Wet-on-wet skies,https://example.org/skies,Painting,archive',
  'Picking,https://www.youtube.com/watch?v=q3Xw9LmT0aE,Guitar,unread',
  'Bookmarklet,javascript:void(0),,unread',
].join('\n');

async function pickFile(page: Page, app: AppDriver, label: string, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.pressControl(label)]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function downloadFile(page: Page, app: AppDriver, label: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressControl(label)]);
  return readFileSync(await download.path());
}

/** Starts a task and photographs its progress at the second file copy, which then fails. */
async function captureProgressAndError(page: Page, app: AppDriver, label: string, name: string) {
  const pendingCopy = await page.evaluateHandle(() => {
    const { fileSystem } = knackmark.adapters;
    const { copyFile } = fileSystem;
    const { promise, reject } = Promise.withResolvers<void>();
    let copyCount = 0;
    fileSystem.copyFile = (...uris) => (++copyCount === 2 ? promise : copyFile(...uris));
    return { reject };
  });
  await app.pressControl(label);
  await app.takeScreenshot(`${name}-progress`);
  await pendingCopy.evaluate(({ reject }) => reject(new Error('Copy failed')));
  await app.takeScreenshot(`${name}-error`);
}

test('package and import', async ({ app, page }) => {
  await app.getControl(/^Travis picking/).click({ delay: 800 });
  await app.pressControl(app.t('selection.selectAll'));
  await app.pressControl(app.t('common.moreActions'));
  await app.pressControl(app.t('saves.sharePackage'));
  await app.takeScreenshot('package-review');
  const packageFile = await downloadFile(page, app, app.t('transfer.package.create'));
  await app.takeScreenshot('package-summary');
  await app.pressControl(app.t('common.done'));

  await app.pressControl(app.t('settings.title'));
  await pickFile(page, app, app.t('settings.restoreBackup'), 'Weekend projects.zip', packageFile);
  await app.takeScreenshot('restore-given-package');
  await app.pressControl(app.t('transfer.importInstead'));
  await app.pressControl(app.t('transfer.import.choice.keepBoth'), 'radio');
  await app.takeScreenshot('import-package-review');
  await app.pressControl(app.t('common.close'));

  await pickFile(page, app, app.t('settings.import'), 'notes.txt', Buffer.from('Buy strings'));
  await app.takeScreenshot('import-refused');
  const pickLabel = app.t('transfer.pickAnotherFile');
  await pickFile(page, app, pickLabel, 'part_000000.csv', Buffer.from(BOOKMARKS_CSV));
  await app.takeScreenshot('import-bookmarks-review');
  await app.pressControl(app.t('transfer.import.start', { count: 3 }));
  await app.takeScreenshot('import-summary');
});

test('backup and restore', async ({ app, page }) => {
  await app.pressControl(app.t('settings.title'));
  await app.pressControl(app.t('settings.backUp'));
  await app.takeScreenshot('backup-review');
  await captureProgressAndError(page, app, app.t('transfer.backup.create'), 'backup');
  await page.evaluate(async () => {
    const { fileSystem } = knackmark.adapters;
    const directoryUri = `${fileSystem.documentDirectory}/attachments`;
    const [fileName] = await fileSystem.listDirectory(directoryUri);
    await fileSystem.deleteFile(`${directoryUri}/${fileName}`);
  });
  const backupFile = await downloadFile(page, app, app.t('common.retry'));
  await app.takeScreenshot('backup-summary');
  await app.pressControl(app.t('common.done'));

  await pickFile(
    page,
    app,
    app.t('settings.restoreBackup'),
    'Backup.zip',
    backupFile.subarray(0, 500)
  );
  await app.takeScreenshot('restore-unreadable');
  await pickFile(page, app, app.t('transfer.pickAnotherFile'), 'Backup.zip', backupFile);
  const word = app.t('transfer.restore.confirmationWord');
  await app.fillField(app.t('transfer.restore.confirmationPrompt', { word }), word);
  await app.takeScreenshot('restore-review');
  await captureProgressAndError(page, app, app.t('transfer.restore.start'), 'restore');
  await app.pressControl(app.t('common.retry'));
  await app.takeScreenshot('restore-summary');
});
