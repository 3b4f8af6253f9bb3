import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { afterAll, beforeAll } from 'vitest';
import { PROJECT, runExpo } from '../../bench/export-bundles.ts';

const GENERATED = /^(mobile|dev\/phone)\/(node_modules|ios|android|\.expo|dist)$/;

/** Generates an app's native projects before the tests, in a copy that leaves the work tree alone. */
export function prebuilt(appFolder, settings) {
  let copy;
  const at = (path) => join(copy, appFolder, path);

  beforeAll(async () => {
    copy = await mkdtemp(join(tmpdir(), 'multitool-prebuild-'));
    const filter = (path) => !GENERATED.test(relative(PROJECT, path));
    for (const part of ['package.json', 'mobile', 'dev/phone']) {
      await cp(join(PROJECT, part), join(copy, part), { recursive: true, filter });
    }
    await symlink(join(PROJECT, 'node_modules'), join(copy, 'node_modules'));
    await runExpo(at('.'), ['prebuild', '--no-install'], settings);
  });
  afterAll(() => rm(copy, { recursive: true }));

  const read = (pattern) => readFileSync(globSync(at(pattern))[0], 'utf8');
  const autolink = (...args) =>
    JSON.parse(
      execFileSync(join(copy, 'node_modules/expo/bin/autolinking'), [...args, '--json'], {
        cwd: at('.'),
      }),
    );

  return {
    read,
    plist: (name) => plist.parse(read(`ios/*/${name}`)),
    manifest: () => readManifest(at('android/app/src/main/AndroidManifest.xml')),
    debugManifest: () => readManifest(at('android/app/src/debug/AndroidManifest.xml')),
    /** What the running app reads through expo-constants. */
    config: async () =>
      JSON.parse(await runExpo(at('.'), ['config', '--json', '--type', 'public'], settings)),
    appleModules: () => autolink('resolve', '--platform', 'apple').modules,
    /** The manifests that Gradle merges in from npm packages. Those from Maven are out of sight. */
    libraryManifests() {
      const folders = [
        ...Object.values(autolink('search', '--platform', 'android')).map(({ path }) => path),
        ...Object.values(autolink('react-native-config', '--platform', 'android').dependencies).map(
          ({ root }) => root,
        ),
      ];
      const files = globSync(
        folders.map((root) => `${root}/android/src/main/AndroidManifest*.xml`),
      );
      return Promise.all(files.map(readManifest));
    },
  };
}

async function readManifest(path) {
  const { manifest } = await XML.readXMLAsync({ path });
  return { ...manifest, application: manifest.application?.[0] };
}

/** What is left once the app's manifest and its libraries' are merged. */
export async function mergedPermissions(app) {
  const manifests = [await app.manifest(), ...(await app.libraryManifests())];
  const entries = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const namesOf = (list) => new Set(list.map(({ $ }) => $['android:name'].split('.').at(-1)));
  const blocked = entries.filter(({ $ }) => $['tools:node'] === 'remove');
  return [...namesOf(entries).difference(namesOf(blocked))].sort();
}
