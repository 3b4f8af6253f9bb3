import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

export type Permission = 'camera' | 'microphone';

export interface Permissions {
  isGranted: (permission: Permission) => Promise<boolean>;
  /** Shows the system's prompt, unless the user has already settled it. */
  request: (permission: Permission) => Promise<boolean>;
  openSettings: () => Promise<void>;
}

export const phonePermissions: Permissions = {
  async isGranted(permission) {
    const read =
      permission === 'camera' ? Camera.getCameraPermissionsAsync : getRecordingPermissionsAsync;
    return (await read()).granted;
  },
  async request(permission) {
    const ask =
      permission === 'camera'
        ? Camera.requestCameraPermissionsAsync
        : requestRecordingPermissionsAsync;
    return (await ask()).granted;
  },
  openSettings: () => Linking.openSettings(),
};
