import { beforeAll, describe, expect, test } from 'vitest';
import { exportBundles, PLATFORMS } from '../../bench/export-bundles.ts';

let bundles;

beforeAll(async () => {
  bundles = await exportBundles();
});

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  const files = () => bundles.find((bundle) => bundle.platform === platform).map.sources;

  test('holds the real device and the real store', () => {
    expect(files()).toEqual(
      expect.arrayContaining([
        '/mobile/src/device/phone-device.ts',
        '/mobile/src/device/revenuecat-store.ts',
      ]),
    );
  });

  test('holds no stand-in, no test and no server code', () => {
    const unwanted =
      /^\/(dev|test|bench|server|mobile\/test)\/|\.test\.tsx?$|\/node_modules\/msw\//;

    expect(files().filter((file) => unwanted.test(file))).toEqual([]);
  });
});
