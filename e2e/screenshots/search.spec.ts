import { test } from '../support/appFixture';

test('search', async ({ app, page }) => {
  const fieldLabel = app.t('vault.search');
  const submitQuery = async (query: string) => {
    await app.fillField(fieldLabel, query);
    await page.keyboard.press('Enter');
  };

  await app.pressControl(fieldLabel);
  await app.takeScreenshot('search-first-use');
  await submitQuery('guitar');
  await app.takeScreenshot('search-titles');
  await submitQuery('good');
  await app.takeScreenshot('search-only-archived');
  await submitQuery('design');
  await app.takeScreenshot('search-more-archived');
  await app.pressControl(app.t('search.showMoreArchived', { count: 1 }));
  await submitQuery('grid');
  await app.takeScreenshot('search-with-archived');
  await submitQuery('caramel');
  await app.pressControl(app.t('search.field.topic'));
  await app.takeScreenshot('search-topic-sheet');
  await page.getByLabel('Cooking', { exact: true }).click();
  await app.takeScreenshot('search-results');
  await app.pressControl(app.t('filters.criterion.type'));
  await app.pressControl(app.t('saves.contentType.podcast'));
  await app.takeScreenshot('search-type-sheet');
  await app.pressControl(app.t('common.done'));
  await app.takeScreenshot('search-no-matches');
  await app.pressControl(app.t('common.clearText'));
  await app.takeScreenshot('search-recent');
});
