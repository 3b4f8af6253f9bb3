import { join } from 'node:path';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { Providers } from '../src/providers.tsx';
import { openDatabase } from '../src/storage/database.ts';
import { loadKeptValues } from '../src/storage/kept-values.ts';
import { CONSENTED_PROVIDERS } from '../src/storage/settings.ts';
import { fakeDevice } from './fake-device.ts';
import { BACKEND_URL, mockBackend } from './mock-backend.ts';

export const CONFIG = {
  backendUrl: BACKEND_URL,
  termsUrl: 'https://example.org/terms',
  privacyUrl: 'https://example.org/privacy',
  supportUrl: 'mailto:support@example.org',
};

/** A fresh install, not yet opened. */
export async function newUser() {
  const device = fakeDevice();
  const backend = mockBackend();
  const database = await openDatabase(device.sqlite);
  const appStateListeners = new Set();
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  let jobsTaken = 0;

  const app = {
    device,
    backend,
    /** Runs a function of `sql` on the phone's database. */
    query: database.run,
    /** Sets a setting or a draft, before the app is opened. */
    keep: async (kept, value) => (await loadKeptValues(database)).set(kept, value),

    /** Launches the app on Home, then goes to the route. */
    async open(route) {
      await render(
        <Providers device={device} config={CONFIG}>
          <ExpoRoot context={getMockContext(join(__dirname, '../src/app'))} location="/" />
        </Providers>,
      );
      await screen.findAllByRole('heading', {}, { timeout: 100_000 });
      if (route) await goTo(route);
    },
    kill: () => screen.unmount(),
    setOnline(online) {
      backend.reachable = online;
      return act(() => device.connectivity.set(online));
    },
    setAppState: (state) =>
      act(() => [...appStateListeners].forEach((listener) => listener(state))),

    /** Waits for the next job to reach the backend. */
    async nextJob() {
      await waitFor(() => expect(backend.jobs.length).toBeGreaterThan(jobsTaken));
      return backend.jobs[jobsTaken++];
    },
  };
  return app;
}

/** An install with a plan, whose user has given consent. Not yet opened. */
export async function subscriber({ credits } = {}) {
  const app = await newUser();
  app.backend.subscribe(credits);
  await app.keep(CONSENTED_PROVIDERS, app.backend.modelProviders);
  return app;
}

export async function inTool(route, options) {
  const app = await subscriber(options);
  await app.open(route);
  return app;
}

export const goTo = (route) => act(() => router.navigate(route));
export const goBack = () => act(() => router.back());

/** Waits for a control to be usable, and taps it. */
export async function tap(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
