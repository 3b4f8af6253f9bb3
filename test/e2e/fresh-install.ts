import { expect, inject, onTestFinished } from 'vitest';
import { launchChromium, openApp } from '../preview/browser.ts';

/** The app, newly installed, on the real server. An uncaught error in it fails the test. */
export async function freshInstall(options) {
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const app = await openApp(browser, inject('addresses'), options);
  onTestFinished(() => expect(app.errors).toEqual([]));
  return app;
}
