import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { phoneDialogs } from '../../mobile/src/device/dialogs.ts';
import { phoneDevice } from '../../mobile/src/device/phone-device.ts';
import { phoneSecrets } from '../../mobile/src/device/secrets.ts';
import { Root } from '../../mobile/src/root.tsx';
import { devConfig } from './dev-config.ts';
import { standInStore } from './stand-in-store.ts';

const config = devConfig(
  new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname,
);
const device = phoneDevice({
  store: standInStore(config.backendUrl, { secrets: phoneSecrets, dialogs: phoneDialogs }),
  reportError: console.error,
});

registerRootComponent(() => <Root device={device} config={config} />);
