/** Tied to the install's anonymous id. The ledger, which names each tool used, is an interaction. */
const LINKED_DATA = [
  'UserID',
  'PurchaseHistory',
  'ProductInteraction',
  'OtherUserContent',
  'PhotosorVideos',
  'AudioData',
];
const DIAGNOSTICS = ['CrashData', 'PerformanceData', 'OtherDiagnosticData'];

/** Apple's codes for why the app's libraries call these. */
const API_REASONS = {
  // The app's own preferences
  UserDefaults: ['CA92.1'],
  // The app's own files, and those that the user picks
  FileTimestamp: ['C617.1', '3B52.1'],
  // Whether a recording will fit
  DiskSpace: ['E174.1'],
  // Timers
  SystemBootTime: ['35F9.1'],
};

export const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [...LINKED_DATA, ...DIAGNOSTICS].map((kind) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
    NSPrivacyCollectedDataTypeLinked: LINKED_DATA.includes(kind),
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
