import { test } from '../support/appFixture';

test('export of a selection', async ({ app }) => {
  await app.getControl('Travis picking, slowed right down').click({ delay: 800 });
  await app.pressControl(app.t('common.moreActions'));
  await app.pressControl(app.t('selection.export'));
  await app.takeScreenshot('export-selection');
  await app.pressControl(app.t('exporting.format.markdown.title'));
  await app.getControl(app.t('transfer.output.shareAgain')).waitFor();
  await app.takeScreenshot('export-summary');
});

test('export of the whole vault', async ({ app, page }) => {
  await app.pressControl(app.t('settings.title'));
  await app.pressControl(app.t('settings.exportAll'));
  await app.takeScreenshot('export-all');

  await page.evaluate(() => {
    knackmark.adapters.fileSystem.getFreeBytes = () => Promise.resolve(0);
  });
  await app.pressControl(app.t('exporting.format.csv.title'));
  await app.getControl(app.t('common.retry')).waitFor();
  await app.takeScreenshot('export-error');

  await page.evaluate(() => {
    knackmark.adapters.fileSystem.getFreeBytes = () => new Promise(() => undefined);
  });
  await app.pressControl(app.t('common.retry'));
  await app.takeScreenshot('export-progress');
});

test('export of an empty vault', async ({ app, page }) => {
  await page.evaluate(() => knackmark.resetToFreshInstall());
  await app.pressControl(app.t('guides.skip'));
  await app.pressControl(app.t('settings.title'));
  await app.pressControl(app.t('settings.exportAll'));
  await app.takeScreenshot('export-empty');
});
