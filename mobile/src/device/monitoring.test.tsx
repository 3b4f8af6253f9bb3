import { act, render, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { nativeSentry } from '../../test/native-sentry.ts';
import { startMonitoring } from './monitoring.ts';

const MARKER = 'quokka';
const sentry = nativeSentry();
let monitoring;
let session;

// Sentry can start only once, and follows only the first navigator that it finds.
beforeAll(async () => {
  const routes = getMockContext({ index: () => null, 'image/[id]': () => null });
  await render(<ExpoRoot context={routes} location="/" />);
  monitoring = startAsInRelease();
  monitoring.reportStarted();
  const start = await sentTransaction('/');

  await act(() => router.navigate(`/image/${MARKER}?prompt=${MARKER}`));
  await fetch(`https://api.example.org/media/${MARKER}.png?q=${MARKER}`);
  const screen = await sentTransaction('/image/[id]');

  session = { start, screen, text: sentry.text(), nativeStarts: sentry.start.mock.calls.length };
});

/** With dice that have every screen timed. A release's fetch is Expo's, which Sentry would trace. */
function startAsInRelease() {
  const random = Math.random;
  Math.random = () => random() / 20;
  globalThis.fetch = async () => new Response('{}');
  fetch[Symbol.for('expo.builtin')] = true;
  ErrorUtils.setGlobalHandler(() => undefined);
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  const started = startMonitoring('https://key@sentry.example.org/1');
  release.restore();
  return started;
}

async function sentError() {
  await waitFor(() => expect(sentry.errors()).toHaveLength(1));
  return sentry.errors()[0];
}

async function sentTransaction(name) {
  await waitFor(() => expect(sentry.transaction(name)).toBeDefined());
  return sentry.transaction(name);
}

test('the time that the app took to start is reported', () => {
  expect(session.start.measurements).toHaveProperty('app_start_cold');
});

test('opening a screen is timed under its route', () => {
  expect(session.screen.contexts.trace.op).toBe('navigation');
});

test('timings hold no route parameter and no request’s address', () => {
  expect(session.text).not.toContain(MARKER);
});

test('an error is reported by its type and its stack', async () => {
  const failToSave = () => new RangeError('Too long');

  monitoring.reportError(failToSave());

  const [{ type, stacktrace }] = (await sentError()).exception.values;
  expect([type, stacktrace.frames.at(-1).function]).toEqual(['RangeError', 'failToSave']);
});

test.each([
  ['a message', () => new Error(`Cannot parse "${MARKER}"`)],
  ['a path on a later line', () => new Error(`Rejected.\n→ Caused by: file:///a/${MARKER}.pdf`)],
  ['a quoted stack trace', () => new Error(`Bad text:\n    at ${MARKER} (main.js:1:2)`)],
  ['a cause', () => new Error('Failed', { cause: new Error(MARKER) })],
  ['a property', () => Object.assign(new Error('Refused'), { userInfo: { path: MARKER } })],
  ['a thrown string', () => MARKER],
  ['a thrown object', () => ({ prompt: MARKER })],
])('content in %s reaches no envelope', async (_, makeError) => {
  monitoring.reportError(makeError());

  await sentError();
  expect(sentry.text()).not.toContain(MARKER);
});

test('a request made before an error reaches no envelope', async () => {
  await fetch(`https://api.example.org/v1/ledger?cursor=${MARKER}`);

  monitoring.reportError(new Error('Afterwards'));

  await sentError();
  expect(sentry.text()).not.toContain(MARKER);
});

test('a fatal error is reported as a crash, without its message', async () => {
  await ErrorUtils.getGlobalHandler()(new TypeError(MARKER), true);

  expect(await sentError()).toMatchObject({ level: 'fatal' });
  expect(sentry.text()).not.toContain(MARKER);
});

test('the native SDK is not started again, which would drop its hook', () => {
  expect(session.nativeStarts).toBe(0);
});

test('nothing is reported without a DSN', async () => {
  startMonitoring(undefined).reportError(new SyntaxError('Unreported'));

  monitoring.reportError(new URIError('Reported'));

  expect((await sentError()).exception.values).toMatchObject([{ type: 'URIError' }]);
});
