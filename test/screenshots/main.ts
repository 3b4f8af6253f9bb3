import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';
import { LANGUAGES } from '@multitool/contract';
import { launchChromium, openApp } from '../preview/browser.ts';
import { startServers } from '../preview/servers.ts';

const EVERY_SCENE = {
  en: { language: 'en' },
  'de-narrow': { language: 'de', width: 320, height: 640 },
  'ar-dark': { language: 'ar', colorScheme: 'dark' },
};
const OTHER_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');
const LOOKS = {
  ...EVERY_SCENE,
  ...Object.fromEntries(
    OTHER_LANGUAGES.map((language) => [language, { language, onlyScene: 'chat' }]),
  ),
};

const sceneFiles = await readdir(join(import.meta.dirname, 'scenes'));
const { values } = parseArgs({
  options: {
    scene: {
      type: 'string',
      multiple: true,
      default: sceneFiles.map((file) => basename(file, '.ts')),
    },
    look: { type: 'string', multiple: true, default: Object.keys(LOOKS) },
  },
});

const servers = await startServers();
const browser = await launchChromium();

async function shoot(scene, look) {
  const { default: play } = await import(`./scenes/${scene}.ts`);
  const app = await openApp(browser, servers.addresses, LOOKS[look]);
  async function shot(name) {
    // Lets transitions end and pictures decode.
    await app.page.waitForTimeout(400);
    await app.page.screenshot({ path: `screenshots/${look}/${scene}-${name}.png` });
  }
  try {
    await play({ ...app, shot });
    if (app.errors.length > 0) throw new AggregateError(app.errors);
    console.log(`screenshots/${look}/${scene}-*.png`);
  } catch (error) {
    await shot('error');
    console.error(`The scene ${scene} failed in ${look}`, error, ...app.errors);
    process.exitCode = 1;
  }
  await app.close();
}

try {
  for (const look of values.look) {
    for (const scene of values.scene) {
      if ((LOOKS[look].onlyScene ?? scene) === scene) await shoot(scene, look);
    }
  }
} finally {
  await browser.close();
  await servers.stop();
}
