import { expect, type Page } from '@playwright/test';

import type { WebPageProps } from '@/platform/PlatformAdapters';

import { type AppDriver, test } from '../support/appFixture';

const SAMPLE_TITLE = 'Travis picking, slowed right down';
const LONG_TITLE = 'A complete course in fingerstyle guitar, from the first roll to solos. '
  .repeat(3)
  .slice(0, 200);

function scrollToHeading(app: AppDriver, name: string) {
  return app.getControl(name, 'heading').evaluate(heading => heading.scrollIntoView());
}

/** Grows the sample save to 40 moments, 30 steps, 12 attachments and a 50,000-character note. */
function enlargeSampleSave(page: Page) {
  return page.evaluate(async title => {
    const { sqlDriver, fileSystem } = knackmark.adapters;
    const connection = await sqlDriver.openConnection();
    const saveId = 'sample-2';
    const insertRow = (table: string, index: number, values: (string | number)[]) =>
      connection.run(`INSERT INTO ${table} VALUES (?, ?, ${values.map(() => '?').join()})`, [
        `${table}-${index}`,
        saveId,
        ...values,
      ]);
    const sentence = 'Keep the bass steady while the fingers syncopate over the second bar.';
    const note = `${sentence} ${sentence}\n\n`.repeat(400).slice(0, 50_000);
    await connection.run('UPDATE save SET personalTitle = ?, note = ? WHERE id = ?', [
      title,
      note,
      saveId,
    ]);

    for (let index = 3; index < 40; index++) {
      const text = index % 4 === 0 ? sentence : `Exercise ${index}`;
      await insertRow('moment', index, [text, index * 900, 0]);
      if (index < 30) await insertRow('checklistItem', index, [text, index % 2, index]);
    }

    const directory = `${fileSystem.documentDirectory}/attachments`;
    const sampleFileNames = await fileSystem.listDirectory(directory);
    for (let index = 2; index < 12; index++) {
      const [kind, mime, name] =
        index % 3 === 0
          ? ['file', 'application/pdf', `Tablature for exercise ${index}.pdf`]
          : ['image', 'image/jpeg', `Photo ${index}.jpg`];
      const sourceUri = `${directory}/${sampleFileNames[index % sampleFileNames.length]}`;
      const isMissing = index === 2;
      if (!isMissing) await fileSystem.copyFile(sourceUri, `${directory}/copy-${index}.jpg`);
      await insertRow('attachment', index, [kind, `attachments/copy-${index}.jpg`, mime, 1, name]);
    }
    knackmark.restartApp();
  }, LONG_TITLE);
}

test('save detail and image viewer', async ({ app, page }) => {
  await app.pressControl(SAMPLE_TITLE);
  await app.takeScreenshot('detail');
  await scrollToHeading(app, app.t('saves.note'));
  await app.takeScreenshot('detail-scrolled');

  await app.pressControl('Bass notes.jpg');
  await app.pressControl(app.t('detail.viewer.next'));
  await expect(app.getControl('Hand position.jpg', 'heading')).toBeVisible();
  await app.takeScreenshot('viewer');
  await page.mouse.dblclick(160, 320, { delay: 50 });
  await app.takeScreenshot('viewer-zoomed');
  await page.evaluate(() => Object.assign(knackmark.adapters.photoLibrary, { isAllowed: false }));
  await app.pressControl(app.t('detail.viewer.saveToPhotos'));
  await app.takeScreenshot('viewer-permission');
  await app.pressControl(app.t('common.close'));

  await app.pressControl(app.t('common.moreActions'));
  await app.takeScreenshot('detail-menu');
  await app.pressControl(app.t('common.delete'));
  await app.takeScreenshot('detail-delete');
});

test('large save', async ({ app, page }) => {
  await enlargeSampleSave(page);
  await app.pressControl(LONG_TITLE);
  await app.takeScreenshot('detail-large');
  await scrollToHeading(app, app.t('saves.moments'));
  await app.takeScreenshot('detail-large-moments');
  await scrollToHeading(app, app.t('saves.note'));
  await app.takeScreenshot('detail-large-checklist');
  await app.pressControl(app.t('detail.readAll'));
  await app.takeScreenshot('detail-large-note');
  await app.pressControl(app.t('common.done'));
  await scrollToHeading(app, app.t('saves.attachments'));
  await app.takeScreenshot('detail-large-attachments');
  await app.pressControl('Hand position.jpg');
  await app.pressControl(app.t('detail.viewer.next'));
  await app.takeScreenshot('viewer-missing-file');
});

test('bare link and browser', async ({ app, page }) => {
  await app.shareText('https://example.com/guides/sharpening-a-chisel');
  await app.pressControl(app.t('capture.save'));
  await app.takeScreenshot('detail-bare');
  await app.pressControl(app.t('opening.openOriginal'));
  await app.takeScreenshot('browser');

  await page.evaluate(() => {
    const ScriptedWebPage = ({ onProgress, onError }: WebPageProps) => {
      window.ononline = () => onProgress(0.6);
      window.onoffline = onError;
      return null;
    };
    knackmark.adapters.WebPage = ScriptedWebPage;
    knackmark.restartApp();
  });
  await app.pressControl('Sharpening a chisel');
  await app.pressControl(app.t('opening.openOriginal'));
  await app.getControl(app.t('opening.browser.reload')).waitFor();
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await app.takeScreenshot('browser-loading');
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
  await app.takeScreenshot('browser-error');
});

test('history', async ({ app, page }) => {
  await app.pressControl(app.t('history.title'));
  await page.evaluate(() => knackmark.store.setState({ isOffline: true }));
  await app.pressControl(SAMPLE_TITLE);
  await app.takeScreenshot('history-offline');
  await expect(app.getControl(app.t('opening.openAnyway'))).toBeHidden();
  await app.pressControl(app.t('common.clear'));
  await app.takeScreenshot('history-clear');
  await app.pressControl(app.t('history.clearConfirm'));
  await app.takeScreenshot('history-empty');
});
