import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type Ref } from 'react';
import { StyleSheet } from 'react-native';

export interface CameraControl {
  /** Gives the URI of a temporary file. */
  capture: () => Promise<string | undefined>;
}

/** The back camera's live picture, which covers its parent. */
export interface CameraProps {
  ref: Ref<CameraControl>;
  torch: boolean;
  onReady: () => void;
  onFailure: () => void;
}

export function PhoneCamera({ ref, torch, onReady, onFailure }: CameraProps) {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    capture: async () => (await view.current?.takePictureAsync({ quality: 0.9 }))?.uri,
  }));
  return (
    <CameraView
      ref={view}
      facing="back"
      enableTorch={torch}
      onCameraReady={onReady}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
