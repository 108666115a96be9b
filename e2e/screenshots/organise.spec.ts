import { test } from '../support/appFixture';

const SAVE_TITLE = 'Travis picking, slowed right down';

test('topics', async ({ app }) => {
  await app.pressControl(app.t('topics.title'));
  await app.takeScreenshot('topics');
  await app.pressControl(app.t('common.actionsFor', { name: 'Cooking' }));
  await app.takeScreenshot('topics-menu');
  await app.pressControl(app.t('common.rename'));
  await app.fillField(app.t('common.name'), 'GUITAR');
  await app.getControl(app.t('common.name'), 'textbox').press('Enter');
  await app.takeScreenshot('topics-name-taken');
  await app.pressControl(app.t('common.cancel'));
  await app.pressControl(app.t('common.discard'));
  await app.pressControl('Guitar');
  await app.takeScreenshot('topic');
  await app.pressControl(app.t('common.actionsFor', { name: 'Guitar' }));
  await app.pressControl(app.t('topics.delete'));
  await app.takeScreenshot('topic-delete');
});

test('empty states', async ({ app, page }) => {
  await page.evaluate(async () => {
    const connection = await knackmark.adapters.sqlDriver.openConnection();
    await connection.execute('DELETE FROM topic; DELETE FROM tryList;');
  });
  await app.pressControl(app.t('topics.title'));
  await app.takeScreenshot('topics-empty');
  await app.pressControl(app.t('common.back'));
  await app.pressControl(app.t('tryLists.title'));
  await app.takeScreenshot('try-lists-empty');
  await app.pressControl(app.t('common.back'));
  await app.pressControl(SAVE_TITLE);
  await app.pressControl(app.t('tryLists.addTo'));
  await app.takeScreenshot('membership-no-try-lists');
  await app.pressControl(app.t('common.done'));
  await app.takeScreenshot('membership-empty');
});

test('try lists', async ({ app }) => {
  await app.pressControl(app.t('tryLists.title'));
  await app.takeScreenshot('try-lists');
  await app.pressControl('Weeknight dinners');
  await app.takeScreenshot('try-list');
  await app.pressControl(
    app.t('tryLists.outcomeLabel', { outcome: app.t('tryLists.outcome.DidntWork') })
  );
  await app.takeScreenshot('try-list-outcome');
  await app.pressControl(app.t('tryLists.outcome.DidntWork'), 'radio');
  await app.takeScreenshot('try-list-entries');
  await app.pressControl(app.t('tryLists.addResult'));
  await app.takeScreenshot('try-list-result');
  await app.pressControl(app.t('common.cancel'));
  await app.pressControl(app.t('common.back'));
  await app.pressControl('Daily practice');
  await app.pressControl(app.t('tryLists.transition.pause'));
  await app.takeScreenshot('try-list-paused');
  await app.pressControl(app.t('tryLists.transition.complete'));
  await app.takeScreenshot('try-list-completed');
  await app.pressControl(app.t('common.actionsFor', { name: SAVE_TITLE }));
  await app.takeScreenshot('try-list-entry-menu');
});

test('new try list', async ({ app }) => {
  await app.pressControl(app.t('tryLists.title'));
  await app.pressControl(app.t('tryLists.newList'));
  await app.takeScreenshot('try-list-new');
  await app.fillField(app.t('common.name'), 'Songs for the open mic');
  await app.pressControl(app.t('tryLists.create'));
  await app.takeScreenshot('try-list-empty');
  await app.pressControl(app.t('tryLists.addSaves'));
  await app.pressControl(SAVE_TITLE, 'checkbox');
  await app.takeScreenshot('try-list-add-saves');
  await app.fillField(app.t('tryLists.findSave'), 'zither');
  await app.takeScreenshot('try-list-no-matches');
});

test('memberships', async ({ app }) => {
  await app.pressControl(SAVE_TITLE);
  await app.pressControl(app.t('topics.membership.changeLabel'));
  await app.takeScreenshot('membership-topics');
  await app.fillField(app.t('topics.find'), 'Banjo');
  await app.takeScreenshot('membership-no-matches');
  await app.pressControl(app.t('tryLists.title'), 'radio');
  await app.takeScreenshot('membership-try-lists');
  await app.pressControl(app.t('common.done'));
  await app.takeScreenshot('membership-section');
  await app.pressControl(app.t('common.back'));
  await app.getControl(SAVE_TITLE).click({ delay: 800 });
  await app.pressControl(app.t('selection.topic'));
  await app.takeScreenshot('membership-add-to-topic');
});
