import { ExpoRoot } from 'expo-router';
import { Providers, type ProvidersProps } from './providers.tsx';

const routes = require.context('./app');

/** The whole app. An entry point hands it the real device, or stand-ins. */
export function Root(props: Omit<ProvidersProps, 'children'>) {
  return (
    <Providers {...props}>
      <ExpoRoot context={routes} />
    </Providers>
  );
}
