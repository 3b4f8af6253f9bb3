import { globSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { XML } from 'expo/config-plugins';
import { describe, expect, test } from 'vitest';
import { PROJECT, runExpo } from '../../bench/export-bundles.ts';
import english from '../../mobile/src/i18n/locales/en.ts';
import { mergedPermissions, prebuilt } from './prebuild.ts';

const app = prebuilt('mobile');
const catalogues = globSync(join(PROJECT, 'mobile/src/i18n/locales/??.ts')).sort();
const languages = catalogues.map((file) => basename(file, '.ts'));

test('a build stops at a backend address that is not https', async () => {
  const build = runExpo(join(PROJECT, 'mobile'), ['config'], { BACKEND_URL: 'http://example.org' });

  await expect(build).rejects.toThrow('BACKEND_URL is not valid');
});

test('the settings reach the running app', async () => {
  expect((await app.config()).extra).toMatchObject({
    config: { backendUrl: 'https://api.example.org', termsUrl: 'https://example.org/terms' },
    revenueCatKeys: { ios: 'appl_sample', android: 'goog_sample' },
  });
});

test('without a DSN, no step of the native builds needs Sentry', () => {
  const steps = app.read('android/app/build.gradle') + app.read('ios/*.xcodeproj/project.pbxproj');

  expect(steps).not.toMatch(/sentry/i);
});

test('the release declares nothing for the development client', () => {
  const declared =
    app.read('ios/*/Info.plist') + app.read('android/app/src/main/AndroidManifest.xml');

  expect(declared).not.toMatch(/exp\+|_expo\._tcp/);
});

test('the release does not link the development client', () => {
  expect(app.appleModules().map(({ packageName }) => packageName)).not.toContain('expo-dev-client');
});

describe('Android', () => {
  const application = async () => (await app.manifest()).application;

  test('the application id is the one in the settings', () => {
    expect(app.read('android/app/build.gradle')).toMatch(
      /applicationId\W+org\.example\.sample['"]/,
    );
  });

  test('the bundle is minified', () => {
    expect(app.read('android/app/build.gradle')).toMatch(
      /^\s+extraPackagerArgs = \["--minify", "true"\]/m,
    );
  });

  test('the app and its libraries ask only for the permissions that it uses', async () => {
    expect(await mergedPermissions(app)).toEqual([
      'ACCESS_NETWORK_STATE',
      'BILLING',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('only playing and recording go on in the background', async () => {
    const types = (await application()).service.map(({ $ }) => $['android:foregroundServiceType']);

    expect(types).toEqual(['mediaPlayback', 'microphone']);
  });

  test('nothing is backed up to the cloud', async () => {
    expect((await application()).$['android:allowBackup']).toBe('false');
  });

  test('a transfer to a new phone takes no file and no database', async () => {
    const resource = (await application()).$['android:dataExtractionRules'].slice(1);
    const [path] = globSync(join(PROJECT, `node_modules/*/android/src/main/res/${resource}.xml`));

    const [transfer] = (await XML.readXMLAsync({ path }))['data-extraction-rules'][
      'device-transfer'
    ];

    expect(transfer.include.map(({ $ }) => $.domain)).toEqual(['sharedpref']);
  });

  test('plain http is not allowed', async () => {
    expect((await application()).$).not.toHaveProperty('android:usesCleartextTraffic');
  });

  test('a purchase survives a visit to a banking app', async () => {
    expect((await application()).activity[0].$['android:launchMode']).toBe('singleTop');
  });

  test('the layout can mirror', async () => {
    expect((await application()).$['android:supportsRtl']).toBe('true');
  });

  test('the app alone decides when the layout mirrors', () => {
    expect(app.read('android/app/src/main/res/values/strings.xml')).not.toContain('RTL');
  });

  test('the system’s settings offer each language that has a catalogue', () => {
    const offered = app.read('android/app/src/main/res/xml/locales_config.xml');

    expect(offered.match(/(?<=android:name=")\w+/g)).toEqual(languages);
  });

  test('the icon adapts to the launcher’s shape and theme', () => {
    const icon = app.read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml');

    expect(icon).toMatch(/<background.*<foreground.*<monochrome/s);
  });
});

describe('iOS', () => {
  const info = () => app.plist('Info.plist');

  test('the bundle id is the one in the settings', () => {
    expect(app.read('ios/*.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?org\.example\.sample"?;/,
    );
  });

  test('the bundle is minified', () => {
    expect(app.read('ios/*.xcodeproj/project.pbxproj')).toContain(
      'EXTRA_PACKAGER_ARGS = "--minify true";',
    );
  });

  test('the bundle’s debug tables go into a source map, also without Sentry', () => {
    expect(app.read('ios/*.xcodeproj/project.pbxproj')).toContain('SOURCEMAP_FILE = ');
  });

  test('the app asks only for the permissions that it uses, in its own words', () => {
    const prompts = Object.entries(info()).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(prompts)).toEqual({
      NSCameraUsageDescription: english.systemPrompts.camera,
      NSMicrophoneUsageDescription: english.systemPrompts.microphone,
      NSPhotoLibraryUsageDescription: english.systemPrompts.photos,
      NSPhotoLibraryAddUsageDescription: english.systemPrompts.savePhotos,
    });
  });

  test.each(languages)('the permission prompts are translated into %s', async (language) => {
    const { default: catalogue } = await import(catalogues[languages.indexOf(language)]);
    const translated = app.read(`ios/*/Supporting/${language}.lproj/InfoPlist.strings`);

    for (const prompt of Object.values(catalogue.systemPrompts)) {
      expect(translated).toContain(JSON.stringify(prompt));
    }
  });

  test('the system’s settings offer each language that has a catalogue', () => {
    expect(info().CFBundleLocalizations).toEqual(languages);
  });

  test('the app alone decides when the layout mirrors', () => {
    expect(Object.keys(info()).join()).not.toContain('RTL');
  });

  test('only sound goes on in the background', () => {
    expect(info().UIBackgroundModes).toEqual(['audio']);
  });

  test('the module that keeps history out of backups runs at launch', () => {
    const subscribers = app.appleModules().flatMap((module) => module.appDelegateSubscribers);

    expect(subscribers).toContain('NoBackupSubscriber');
  });

  test('plain http is not allowed', () => {
    expect(info().NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: false });
  });

  test('the app declares that it has no encryption of its own', () => {
    expect(info().ITSAppUsesNonExemptEncryption).toBe(false);
  });

  test('the privacy manifest covers every kind of API that a library declares', () => {
    const kindsIn = (text) => text.match(/NSPrivacyAccessedAPICategory\w+/g) ?? [];
    const libraries = globSync(join(PROJECT, 'node_modules/{expo,react-native}*/**/*.xcprivacy'));
    const declared = libraries.flatMap((file) => kindsIn(readFileSync(file, 'utf8')));

    expect(new Set(kindsIn(app.read('ios/*/PrivacyInfo.xcprivacy')))).toEqual(new Set(declared));
  });
});
