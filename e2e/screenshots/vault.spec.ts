import { test } from '../support/appFixture';

test('vault', async ({ app, page }) => {
  await app.takeScreenshot('vault-cards');
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 700);
  await app.takeScreenshot('vault-cards-scrolled');
});

test('filters', async ({ app }) => {
  await app.pressControl(app.t('filters.title'));
  await app.pressControl('TikTok');
  await app.pressControl(app.t('saves.purpose.Learn'));
  await app.takeScreenshot('vault-filter-sheet');
  await app.pressControl(app.t('filters.showSaves', { count: 0 }));
  await app.takeScreenshot('vault-no-matches');
  await app.pressControl('TikTok');
  await app.takeScreenshot('vault-source-sheet');
});

test('empty vault', async ({ app, page }) => {
  await page.evaluate(() => knackmark.resetToFreshInstall());
  await app.pressControl(app.t('guides.skip'));
  await app.takeScreenshot('vault-empty');
});

test('loading and errors', async ({ app, page }) => {
  await page.evaluate(async () => {
    const connection = await knackmark.adapters.sqlDriver.openConnection();
    const failLater = () =>
      new Promise<never>((_, reject) => setTimeout(reject, 5_000, new Error('SQLITE_IOERR')));
    knackmark.adapters.sqlDriver.openConnection = async () => ({
      ...connection,
      selectAll: (sql, parameters) =>
        sql.includes('AS excerpt') ? failLater() : connection.selectAll(sql, parameters),
    });
    knackmark.restartApp();
  });
  await app.takeScreenshot('vault-loading');
  await app.getControl(app.t('common.retry')).waitFor();
  await app.takeScreenshot('vault-error');

  await page.evaluate(() => {
    knackmark.adapters.sqlDriver.openConnection = () =>
      Promise.reject(new Error('SQLITE_CANTOPEN'));
    knackmark.restartApp();
  });
  await app.takeScreenshot('startup-error');
});

test('multi-select', async ({ app }) => {
  await app.getControl('Travis picking, slowed right down').click({ delay: 800 });
  await app.takeScreenshot('vault-select-cards');
  await app.pressControl(app.t('selection.end'));
  await app.pressControl(app.t('settings.title'));
  await app.pressControl(app.t('settings.layouts.compact'), 'radio');
  await app.pressControl(app.t('common.back'));
  await app.takeScreenshot('vault-compact');
  await app.getControl('Travis picking, slowed right down').click({ delay: 800 });
  await app.pressControl('Deep, jammy onions in one pan', 'checkbox');
  await app.takeScreenshot('vault-select');
  await app.pressControl(app.t('selection.selectAll'));
  await app.pressControl(app.t('common.moreActions'));
  await app.takeScreenshot('vault-select-more');
  await app.pressControl(app.t('common.delete'));
  await app.takeScreenshot('vault-delete');
  await app.pressControl(app.t('common.cancel'));
  await app.pressControl(app.t('common.moreActions'));
  await app.pressControl(app.t('selection.fetchPreviews'));
  await app.takeScreenshot('vault-fetch-previews');
  await app.pressControl(app.t('selection.fetchPreviews'));
  await app.takeScreenshot('vault-fetch-previews-summary');
  await app.pressControl(app.t('common.done'));
  await app.getControl('Travis picking, slowed right down').click({ delay: 800 });
  await app.pressControl(app.t('saves.archive'));
  await app.takeScreenshot('vault-archived-snackbar');
});
