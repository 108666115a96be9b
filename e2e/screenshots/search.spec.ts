import { test } from '../support/appFixture';

test('search', async ({ app, page }) => {
  const fieldLabel = app.t('common.search');
  const submitQuery = async (query: string) => {
    await app.fillField(fieldLabel, query);
    await page.keyboard.press('Enter');
  };

  await app.pressControl(fieldLabel);
  await app.pressControl(app.t('search.clearRecent'));
  await app.takeScreenshot('search-first-use');
  await submitQuery('pattern');
  await app.takeScreenshot('search-titles');
  await submitQuery('luthier');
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

  await page.evaluate(async () => {
    const { sqlDriver } = knackmark.adapters;
    const connection = await sqlDriver.openConnection();
    sqlDriver.openConnection = async () => ({
      ...connection,
      selectAll: (sql, parameters) =>
        sql.includes('MATCH')
          ? new Promise((_, reject) => setTimeout(reject, 3_000, new Error('SQLITE_IOERR')))
          : connection.selectAll(sql, parameters),
    });
    knackmark.restartApp();
  });
  await app.pressControl(fieldLabel);
  await app.fillField(fieldLabel, 'miso');
  await app.takeScreenshot('search-loading');
  await app.getControl(app.t('common.retry')).waitFor();
  await app.takeScreenshot('search-error');
});
