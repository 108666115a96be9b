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
  await app.takeScreenshot('vault-empty');
});
