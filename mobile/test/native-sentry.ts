import { NativeModules } from 'react-native';

/** Stands in for Sentry's native half, to which the real JavaScript SDK hands every envelope. */
export function nativeSentry() {
  clearTimersAtEnd();
  const launchedAt = Date.now();
  const captureEnvelope = jest.fn(async () => true);
  const answers = {
    captureEnvelope,
    initNativeSdk: jest.fn(),
    fetchNativeRelease: async () => ({ id: 'org.example.app', version: '1.0.0', build: '1' }),
    fetchNativeAppStart: async () => ({
      type: 'cold',
      has_fetched: false,
      app_start_timestamp_ms: launchedAt,
      spans: [],
    }),
  };
  NativeModules.RNSentry = new Proxy(answers, {
    get: (_, method) => answers[method] ?? (async () => null),
  });

  const text = () =>
    captureEnvelope.mock.calls.map(([bytes]) => Buffer.from(bytes, 'base64').toString()).join('');
  const payloads = () => text().split('\n').filter(Boolean).map(JSON.parse);
  return {
    start: answers.initNativeSdk,
    text,
    errors: () => payloads().filter(({ exception }) => exception),
    transaction: (name) => payloads().find(({ transaction }) => transaction === name),
  };
}

/** The SDK never stops some of its timers, which would fire during the next test file. */
function clearTimersAtEnd() {
  const timers = [];
  for (const name of ['setTimeout', 'setInterval']) {
    const start = globalThis[name];
    globalThis[name] = (...args) => {
      timers.push(start(...args));
      return timers.at(-1);
    };
  }
  afterAll(() => timers.forEach((timer) => clearTimeout(timer)));
}
