import { readdirSync, writeFileSync } from 'node:fs';

import { expect, type Locator, type Page } from '@playwright/test';

import { MAX_ATTACHMENT_BYTES } from '@/constants/limits';

import { type AppDriver, test } from '../support/appFixture';

const COVER_DIRECTORY = 'dev/sample/covers';

function scrollToTop(locator: Locator) {
  return locator.evaluate(element => element.scrollIntoView({ block: 'start' }));
}

function scrollToCenter(locator: Locator) {
  return locator.evaluate(element => element.scrollIntoView({ block: 'center' }));
}

function getStepField(app: AppDriver, position: number) {
  return app.getControl(app.t('edit.step', { position }), 'textbox');
}

function writeFile(name: string, byteCount = 2_048) {
  const filePath = test.info().outputPath(name);
  writeFileSync(filePath, Buffer.alloc(byteCount));
  return filePath;
}

async function attachFiles(page: Page, app: AppDriver, filePaths: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressControl(app.t('attachments.source.documents'));
  await (await fileChooser).setFiles(filePaths);
  await app.getControl(app.t('saves.add.attachments')).waitFor();
}

test('edit a save', async ({ app, page }) => {
  await app.pressControl(/^Travis picking/);
  await app.pressControl(app.t('common.edit'));
  await page.getByLabel(app.t('edit.momentTime')).nth(2).fill('12:75');
  await app.pressControl(app.t('common.done'));
  await expect(page.getByLabel(app.t('edit.momentTime')).nth(2)).toBeFocused();
  await app.takeScreenshot('edit-field-error');

  await scrollToTop(app.getControl(app.t('saves.checklist'), 'heading'));
  const getHandle = (position: number) =>
    app.getControl(app.t('common.reorder.handle', { position, total: 3 }));
  const target = (await getHandle(2).boundingBox())!;
  await getHandle(1).hover();
  await page.mouse.down();
  await app.takeScreenshot('edit-step-lifted');
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2 + 8, {
    steps: 20,
  });
  await page.mouse.up();
  await expect(getStepField(app, 2)).toHaveValue('Thumb alone at 60 bpm');

  await page.evaluate(() => {
    knackmark.adapters.pickers.requestCameraPermission = async () => false;
  });
  await app.pressControl(app.t('saves.add.attachments'));
  await app.takeScreenshot('edit-attachment-sources');
  await app.pressControl(app.t('attachments.source.camera'));
  await scrollToTop(app.getControl(app.t('saves.attachments'), 'heading'));
  await app.takeScreenshot('edit-camera-denied');

  await app.fillField(app.t('edit.linkUrl'), 'the tab');
  await app.pressControl(app.t('common.done'));
  await scrollToTop(app.getControl(app.t('saves.relatedLinks'), 'heading'));
  await app.takeScreenshot('edit-link-error');
});

test('fill a bare link', async ({ app, page }) => {
  await app.shareText('https://example.com/guides/hand-cut-dovetails');
  await app.pressControl(app.t('capture.save'));
  await app.pressControl(app.t('common.edit'));
  await app.takeScreenshot('edit-bare');

  const labels = [
    'Marking out',
    'Sawing to the line without drifting, and what to do if you drift',
  ];
  const chapters = Array.from({ length: 40 }, (_, index) => `${index * 2}:15 ${labels[index % 2]}`);
  await page.evaluate(text => navigator.clipboard.writeText(text), chapters.join('\n'));
  await app.pressControl(app.t('edit.pasteChapters'));
  await expect(page.getByLabel(app.t('edit.momentTime'))).toHaveCount(40);
  await app.takeScreenshot('edit-chapters');

  const steps = Array.from({ length: 30 }, (_, index) => labels[index % 2]);
  await app.pressControl(app.t('saves.add.checklist'));
  await getStepField(app, 1).fill(steps.join('\n'));
  await expect(getStepField(app, 30)).toBeFocused();

  await app.pressControl(app.t('saves.add.attachments'));
  await attachFiles(page, app, [
    ...readdirSync(COVER_DIRECTORY)
      .slice(0, 7)
      .map(name => `${COVER_DIRECTORY}/${name}`),
    writeFile('Plan.pdf'),
    writeFile('Cutting list for the small drawer, final version.csv'),
    writeFile('Advice.m4a'),
    writeFile('Sawing.mp4'),
    writeFile('Damaged.jpg'),
    writeFile('Whole class.mp4', MAX_ATTACHMENT_BYTES + 1),
  ]);
  await scrollToCenter(page.getByText('Damaged.jpg'));
  await app.takeScreenshot('edit-attachments');

  await app.pressControl(app.t('common.done'));
  await app.getControl(app.t('common.edit')).waitFor();
  await app.pressControl(app.t('saves.add.checklist'));
  await expect(getStepField(app, 31)).toBeFocused();
  await expect(getStepField(app, 31)).toBeInViewport();
  await app.takeScreenshot('edit-new-step');
  await scrollToCenter(app.getControl(app.t('edit.pasteChapters')));
  await app.takeScreenshot('edit-long-lists');

  // Holding a step at the bottom edge scrolls the form.
  await app.getControl(app.t('common.reorder.handle', { position: 1, total: 31 })).hover();
  await page.mouse.down();
  await page.mouse.move(40, page.viewportSize()!.height - 10, { steps: 120 });
  await expect(getStepField(app, 31)).toBeInViewport();
  await page.mouse.up();
});
