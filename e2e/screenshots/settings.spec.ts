import { expect, type Page } from '@playwright/test';

import type { StoreBehavior } from '@dev/fakes/createFakeBilling';

import { test } from '../support/appFixture';

function setStoreBehavior(page: Page, storeBehavior: StoreBehavior) {
  return page.evaluate(state => knackmark.store.setState(state), { storeBehavior });
}

/** Sets each event's timestamp, so that the swipe's velocity does not depend on the CPU load. */
async function swipeLeft(page: Page) {
  const client = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const sendTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', step: number) =>
    client.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [{ x: 280 - 24 * step, y: 150 }],
      timestamp: startSeconds + step / 100,
    });

  await sendTouch('touchStart', 0);
  for (let step = 1; step <= 10; step++) await sendTouch('touchMove', step);
  await sendTouch('touchEnd', 11);
}

test('onboarding', async ({ app, page }) => {
  const waitForTip = (tipNumber: number) =>
    app.getControl(app.t('guides.tipPosition', { tipNumber, tipCount: 4 }), 'img').waitFor();

  await page.evaluate(() => knackmark.resetToFreshInstall());
  await waitForTip(1);
  await app.takeScreenshot('onboarding-1');

  await swipeLeft(page);
  for (const tipNumber of [2, 3, 4]) {
    await waitForTip(tipNumber);
    await app.takeScreenshot(`onboarding-${tipNumber}`);
    await app.pressControl(app.t(tipNumber === 4 ? 'guides.start' : 'guides.next'));
  }

  await app.pressControl(app.t('settings.title'));
  await app.takeScreenshot('settings-trial-not-started');
  await app.pressControl(app.t('settings.trial.unlock'));
  await app.takeScreenshot('paywall-trial-not-started');
});

test('settings, FAQ and About', async ({ app }) => {
  await app.pressControl(app.t('settings.title'));
  await app.takeScreenshot('settings');
  await app.pressControl(app.t('settings.trial.unlock'));
  await app.takeScreenshot('paywall-trial-active');
  await app.pressControl(app.t('common.close'));
  await app.pressControl(app.t('settings.language'));
  await app.takeScreenshot('settings-language');
  await app.pressControl(app.t('settings.languageName'), 'radio');

  await app.pressControl(app.t('guides.faq.title'));
  await app.takeScreenshot('faq');
  await app.pressControl(app.t('guides.faq.previews.question'));
  await app.takeScreenshot('faq-answer');
  await app.pressControl(app.t('common.back'));

  await app.pressControl(app.t('settings.about.title'));
  await app.takeScreenshot('about');
  await app.pressControl(app.t('settings.about.fontTitle'));
  await app.takeScreenshot('about-license');
  await app.pressControl(app.t('common.back'));

  await app.pressControl(app.t('paywall.restore'));
  await app.takeScreenshot('settings-nothing-to-restore');
});

test('paywall', async ({ app, page }) => {
  const unlockLabel = app.t('paywall.unlockFor', { price: '$9.99' });
  await page.evaluate(() => knackmark.store.setState({ clockOffsetDays: 15 }));
  await app.pressControl(app.t('settings.title'));
  await app.takeScreenshot('settings-trial-ended');

  await setStoreBehavior(page, 'unreachable');
  await app.pressControl(app.t('settings.trial.unlock'));
  await app.takeScreenshot('paywall-unreachable');

  const priceRequest = await page.evaluateHandle(() => {
    const request = Promise.withResolvers<string>();
    knackmark.adapters.billing.getPrice = () => request.promise;
    return request;
  });
  await app.pressControl(app.t('common.retry'));
  await app.takeScreenshot('paywall-loading');
  await priceRequest.evaluate(request => request.resolve('$9.99'));
  await app.takeScreenshot('paywall');

  for (const storeBehavior of ['cancelled', 'failed', 'pending'] as const) {
    await setStoreBehavior(page, storeBehavior);
    await app.pressControl(unlockLabel);
    await app.takeScreenshot(`paywall-${storeBehavior}`);
  }
  await app.pressControl(app.t('paywall.restore'));
  await app.takeScreenshot('paywall-nothing-to-restore');

  const purchaseRequest = await page.evaluateHandle(() => {
    const request = Promise.withResolvers<'purchased'>();
    knackmark.adapters.billing.purchase = () => request.promise;
    return request;
  });
  await app.pressControl(unlockLabel);
  await app.takeScreenshot('paywall-purchasing');
  await purchaseRequest.evaluate(request => request.resolve('purchased'));
  await app.takeScreenshot('paywall-success');
  await app.pressControl(app.t('paywall.continue'));
  await expect(page.getByText(app.t('settings.trial.unlockedMessage'))).toBeVisible();
  await app.takeScreenshot('settings-unlocked');
});
