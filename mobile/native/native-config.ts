import type { ExpoConfig } from 'expo/config';
import type { ProjectSettings } from '../release-settings.ts';
import { dark, light } from '../src/ui/colors.ts';
import { withPurchaseSafeLaunchMode } from './launch-mode.ts';
import { PRIVACY_MANIFEST } from './privacy-manifest.ts';
import { catalogueLanguages, systemPrompts } from './system-prompts.ts';

const VERSION = '1.0.0';

/** Expo's template or one of the libraries asks for each of these. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

interface Variant {
  name: string;
  appId: string;
  /** The way from the project's folder to mobile/assets. */
  assets: string;
  /** On iOS. Android allows plain http in every debug build, and in no other. */
  allowsLocalHttp: boolean;
  extra: object;
}

/** The native set-up that the release and the development build share. */
export function nativeConfig(
  { EAS_OWNER, EAS_PROJECT_ID }: ProjectSettings,
  { name, appId, assets, allowsLocalHttp, extra }: Variant,
): ExpoConfig {
  const languages = catalogueLanguages();
  return withPurchaseSafeLaunchMode({
    name,
    slug: 'multi-tool-ai',
    owner: EAS_OWNER,
    version: VERSION,
    scheme: appId.toLowerCase(),
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: light.accent,
    icon: `${assets}/icon.png`,
    locales: Object.fromEntries(languages.map((code) => [code, { ios: systemPrompts(code) }])),
    ios: {
      bundleIdentifier: appId,
      icon: {
        light: `${assets}/icon.png`,
        dark: `${assets}/icon-dark.png`,
        tinted: `${assets}/icon-tinted.png`,
      },
      config: { usesNonExemptEncryption: false },
      privacyManifests: PRIVACY_MANIFEST,
      infoPlist: {
        ...systemPrompts('en'),
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsLocalNetworking: allowsLocalHttp },
      },
    },
    android: {
      package: appId,
      adaptiveIcon: {
        backgroundImage: `${assets}/adaptive-background.png`,
        foregroundImage: `${assets}/adaptive-foreground.png`,
        monochromeImage: `${assets}/adaptive-monochrome.png`,
      },
      allowBackup: false,
      permissions: ['com.android.vending.BILLING'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: libraryPlugins(assets, languages),
    extra: { ...extra, eas: { projectId: EAS_PROJECT_ID } },
  });
}

function libraryPlugins(assets: string, languages: string[]): ExpoConfig['plugins'] {
  return [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: `${assets}/splash.png`,
        imageWidth: 128,
        backgroundColor: light.background,
        dark: { image: `${assets}/splash-dark.png`, backgroundColor: dark.background },
      },
    ],
    // `supportsRTL` and `forcesRTL` stay unset: they would overwrite the user's choice at each launch.
    ['expo-localization', { supportedLocales: languages }],
    // A phone-to-phone transfer ignores `allowBackup`. These rules leave it no file and no database.
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
    ['expo-camera', { barcodeScannerEnabled: false }],
    // The app only adds to the gallery. It reads through the system's picker.
    ['expo-media-library', { granularPermissions: [] }],
    ['expo-audio', { enableBackgroundPlayback: true, enableBackgroundRecording: true }],
    // A call pauses in the background, and its raw sound needs no decoder.
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: false,
        androidForegroundService: false,
        androidPermissions: [],
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
  ];
}
