import { launchChromium, openApp } from '../preview/browser.ts';
import { startServers } from '../preview/servers.ts';

export default async function setup(project) {
  const { addresses, stop } = await startServers();
  project.provide('addresses', addresses);

  try {
    await buildBundle(addresses);
    return stop;
  } catch (error) {
    await stop();
    throw error;
  }
}

/** So that no test's time goes on that. */
async function buildBundle(addresses) {
  await using browser = await launchChromium();
  await openApp(browser, addresses);
}
