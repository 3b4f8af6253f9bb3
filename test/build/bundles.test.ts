import { beforeAll, describe, expect, test } from 'vitest';
import { exportBundles, PLATFORMS } from '../../bench/export-bundles.ts';

let bundles;

beforeAll(async () => {
  bundles = await exportBundles();
});

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  const bundle = () => bundles.find((each) => each.platform === platform);
  const namesIn = (files, pattern) => [
    ...new Set(files.flatMap((file) => file.match(pattern) ?? [])),
  ];
  const held = (pattern) => namesIn(bundle().map.sources, pattern);
  const run = (pattern) => namesIn(bundle().filesRun, pattern);

  test.each(['phone-device.ts', 'revenuecat-store.ts'])('holds the real %s', (file) => {
    expect(held(`/mobile/src/device/${file}`)).toHaveLength(1);
  });

  test('holds no stand-in, no test and no server code', () => {
    const unwanted =
      /^\/(dev|test|bench|server|mobile\/test)\/|\.test\.tsx?$|\/node_modules\/msw\//;

    expect(bundle().map.sources.filter((file) => unwanted.test(file))).toEqual([]);
  });

  test('leaves out the parts of a library that the app does not import', () => {
    expect(held(/(?:adts|flac)-demuxer/)).toEqual(['adts-demuxer']);
  });

  test('opens Home without running another screen', () => {
    expect(run(/(?<=\/mobile\/src\/features\/)[^/]+/).sort()).toEqual(['home', 'shell']);
  });

  test('opens Home without running another language’s catalogue', () => {
    expect(run(/(?<=\/mobile\/src\/i18n\/locales\/)\w+/)).toEqual(['en']);
  });

  test.each([
    'docx',
    'expo-audio',
    'expo-camera',
    'expo-image-manipulator',
    'expo-media-library',
    'expo-print',
    'expo-video',
    'magic-bytes.js',
    'markdown-it',
    'mediabunny',
    'pptxgenjs',
    'react-native-audio-api',
    'react-native-purchases',
    'react-native-webview',
    'temml',
  ])('opens Home without running %s', (library) => {
    expect(run(`/node_modules/${library}/.*`)).toEqual([]);
  });
});
