import { expect } from '@playwright/test';

import { test } from '../support/appFixture';

test('a pasted link is still in the vault after a reload', async ({ app, page }) => {
  await page.evaluate(() =>
    navigator.clipboard.writeText('https://example.com/kitchen/red-lentil-dal')
  );
  await app.pressControl('Paste link');
  await app.fillField('Your title', 'Dal for Tuesday');
  await app.pressControl('Save to vault');
  await expect(app.getControl('Dal for Tuesday', 'heading')).toBeVisible();

  await page.reload();

  await expect(app.getControl('Dal for Tuesday')).toBeVisible();
});

test('a link that is saved while the vault is scrolled is in view afterwards', async ({
  app,
  page,
}) => {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 2_000);
  await expect(app.getControl('Settings')).not.toBeInViewport();
  await app.shareText('https://example.com/kitchen/red-lentil-dal');
  await app.pressControl('Save to vault');

  await app.pressControl('Back');

  await expect(app.getControl('Red lentil dal')).toBeInViewport();
});
