import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';
import { resolveLocale } from '../../mobile/src/i18n/locale.ts';
import { openLanguage } from '../../mobile/src/i18n/open-language.ts';

// The first page that is opened waits for Metro to build the bundle.
const FIRST_BUNDLE_MS = 600_000;

export function launchChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromium.launch({
    executablePath,
    args: ['--disable-quic', '--autoplay-policy=no-user-gesture-required'],
  });
}

/** A fresh install, open on Home. `t` gives the app's words in its language. */
export async function openApp(browser, { previewUrl, backendUrl }, options = {}) {
  const { language = 'en', colorScheme = 'light', width = 390, height = 844 } = options;
  const viewport = { width, height };
  const context = await browser.newContext({
    viewport,
    colorScheme,
    locale: language,
    deviceScaleFactor: 2,
  });
  await context.addInitScript(
    (url) => window === top && localStorage.setItem('backendUrl', url),
    backendUrl,
  );
  // Keeps Metro from reloading the page when a file is saved.
  await context.routeWebSocket(/\/(hot|message)\b/, () => undefined);
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error));
  page.on('dialog', (dialog) => dialog.accept());

  const { t } = (await openLanguage(resolveLocale(language, []), null)).i18n;
  const control = (name, role = 'button') =>
    page.getByRole(role, { name }).filter({ visible: true }).last();
  const app = {
    page,
    errors,
    t,
    /** A string finds any control whose name holds it. */
    control,
    tap: (name, role) => control(name, role).click(),
    type: (label, text) => page.getByLabel(label).filter({ visible: true }).fill(text),
    see: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    // Not the browser's Back, which is lost if it comes while a sheet is closing.
    back: () =>
      page
        .getByLabel(/(Go|,) back$/)
        .filter({ visible: true })
        .last()
        .click(),
    openTool: (tool) => page.getByRole('button', { name: t(`tools.${tool}`), exact: true }).click(),
    balance: () => control('Balance').textContent(),
    /** Taps a button that opens a picker, and picks a file with these bytes. */
    async pickWith(button, buffer, name = 'file') {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(button)]);
      await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
    },
    /** Taps a button that saves or shares a file, and gives the file's bytes. */
    async saveWith(button) {
      const [download] = await Promise.all([page.waitForEvent('download'), app.tap(button)]);
      return readFile(await download.path());
    },
    /** Starts the app again, as after it was killed. */
    async launch() {
      await page.goto(previewUrl, { timeout: FIRST_BUNDLE_MS });
      if (language === 'ar') await page.locator('div[dir=rtl]').first().waitFor();
      await app.see(t('home.title'));
    },
    /** From Home and back: buys Monthly, and gives consent. */
    async subscribe() {
      await app.tap(t('settings.title'), 'tab');
      await app.tap(t('settings.consent.give'));
      await app.tap(t('consent.agree'));
      await page.getByRole('button', { name: t('credits.title'), exact: true }).click();
      await app.tap(t('billing.seePlans'));
      await app.tap(t('billing.subscribe'));
      await app.see(t('credits.packTerms'));
      await app.back();
      await app.tap(t('home.tab'), 'tab');
    },
    close: () => context.close(),
  };
  await app.launch();
  return app;
}
