import { launchChromium, openApp } from '../preview/browser.ts';
import { startServers } from '../preview/servers.ts';

export default async function setup(project) {
  const { addresses, stop } = await startServers();
  project.provide('addresses', addresses);

  // Builds the bundle now, so that no test's time goes on that.
  const browser = await launchChromium();
  await openApp(browser, addresses);
  await browser.close();
  return stop;
}
