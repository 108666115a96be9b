import { test as baseTest, expect, type Page } from '@playwright/test';

import { createI18n } from '@/i18n/createI18n';
import { selectSupportedLanguage } from '@/i18n/selectSupportedLanguage';
import type { DevelopmentEnvironment } from '@dev/createDevelopmentEnvironment';

declare global {
  /** Set by the development entry; available inside `page.evaluate`. */
  const knackmark: DevelopmentEnvironment;
}

type ControlRole = Parameters<Page['getByRole']>[0];

/** Longer than a sheet's opening animation. */
const SETTLE_DELAY_MS = 800;

/** Matches the messages that libraries log in a browser, and requests to hosts that do not resolve. */
const THIRD_PARTY_MESSAGE_PATTERN =
  /could not find scrollable ref|props\.pointerEvents is deprecated|"shadow\*" style props|`useNativeDriver` is not supported|ERR_NAME_NOT_RESOLVED/;

function createAppDriver(page: Page, locale: string, projectName: string) {
  const { t } = createI18n(selectSupportedLanguage([new Intl.Locale(locale).language]));
  const getControl = (name: string | RegExp, role: ControlRole = 'button') =>
    page.getByRole(role, { name, exact: true }).first();

  return {
    t,
    getControl,
    pressControl: (name: string | RegExp, role?: ControlRole) => getControl(name, role).click(),
    fillField: (label: string, text: string) => getControl(label, 'textbox').fill(text),
    shareText: (text: string) => page.evaluate(sharedText => knackmark.sendShare(sharedText), text),
    async takeScreenshot(name: string) {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: `${projectName.replace('-', '/')}/${name}.png` });
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** `app` opens the preview on the sample vault, and fails the test if the app logs a warning. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, locale }, runTest, testInfo) => {
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(error.message));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type())) messages.push(message.text());
    });

    // Without Metro's sockets, editing a file does not reload a page that is under test.
    await page.routeWebSocket(
      () => true,
      () => undefined
    );

    const app = createAppDriver(page, locale ?? 'en', testInfo.project.name);
    await page.goto('/');
    await app.getControl(app.t('vault.paste')).waitFor({ timeout: 240_000 });
    await runTest(app);

    expect(messages.filter(message => !THIRD_PARTY_MESSAGE_PATTERN.test(message))).toEqual([]);
  },
});
