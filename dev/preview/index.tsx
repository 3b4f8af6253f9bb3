import 'katex/dist/katex.min.css';
import './offline-exports.ts';
import './preview.css';
import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { View } from 'react-native';
import { Root } from '../../mobile/src/root.tsx';
import { devConfig } from '../phone/dev-config.ts';
import { previewDevice } from './preview-device.ts';

const config = devConfig(location.hostname);
// End-to-end tests and screenshots bring a backend of their own.
config.backendUrl = localStorage.getItem('backendUrl') ?? config.backendUrl;
const opening = previewDevice(config.backendUrl);

function Preview() {
  const device = use(opening);
  // react-native-web flips start and end only under a view that has `dir`.
  const mirroring = { dir: device.layout.direction };
  return (
    <View {...mirroring} style={{ flex: 1 }}>
      <Root device={device} config={config} />
    </View>
  );
}

registerRootComponent(() => (
  <Suspense>
    <Preview />
  </Suspense>
));
