import { expect, type Page } from '@playwright/test';

import { type AppDriver, test } from '../support/appFixture';

/** Longer than the measurement of the rows, and than the animation that lifts one. */
const DRAG_DELAY_MS = 800;

async function getRowOffset(app: AppDriver, topicName: string) {
  return (await app.getControl(topicName).boundingBox())!.y;
}

async function dragFirstRowDown(app: AppDriver, page: Page) {
  await page.waitForTimeout(DRAG_DELAY_MS);
  await app.getControl(app.t('common.reorder.handle', { position: 1, total: 7 })).hover();
  await page.mouse.down();
  await page.waitForTimeout(DRAG_DELAY_MS);
  await page.mouse.move(40, (await getRowOffset(app, 'Woodwork')) + 40, { steps: 40 });
  await page.mouse.up();
}

test('dragging a Topic stores the new order', async ({ app, page }) => {
  await app.pressControl(app.t('topics.title'));
  const firstRowOffset = await getRowOffset(app, 'Guitar');

  await dragFirstRowDown(app, page);
  await app.pressControl(app.t('common.back'));
  await app.pressControl(app.t('topics.title'));

  await expect.poll(() => getRowOffset(app, 'Cooking')).toBe(firstRowOffset);
});

test('after the trial a dragged Topic opens the paywall and keeps its index', async ({
  app,
  page,
}) => {
  await page.evaluate(() => knackmark.store.setState({ clockOffsetDays: 15 }));
  await app.pressControl(app.t('topics.title'));
  const firstRowOffset = await getRowOffset(app, 'Guitar');

  await dragFirstRowDown(app, page);
  await app.getControl(app.t('common.closeSheet')).click({ position: { x: 5, y: 5 } });

  await expect.poll(() => getRowOffset(app, 'Guitar')).toBe(firstRowOffset);
});
