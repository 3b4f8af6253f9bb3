import { randomUUID } from 'expo-crypto';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CameraControl } from '../../device/camera.tsx';
import { useDevice } from '../../device/device.ts';
import type { Size } from '../../device/redraw-photo.ts';
import { OVERLAY, OverlayButton, OverlayLabel } from '../../results/pictures/overlay.tsx';
import type { PhotoPicker } from '../../results/pictures/use-photo-picker.ts';
import { useDraftUpdate } from '../../storage/drafts.ts';
import { SCRATCH_FOLDER } from '../../storage/folders.ts';
import { haptics } from '../../ui/haptics.ts';
import { radius, space } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { framedPart } from './crop.ts';
import { SOLVE_DRAFT } from './solve-draft.ts';
import { FRAME_STYLE } from './stage.tsx';

interface ViewfinderProps {
  size: Size;
  picker: PhotoPicker;
  onFailure: () => void;
}

export function Viewfinder({ size, picker, onFailure }: ViewfinderProps) {
  const { t } = useTranslation();
  const { files, photos } = useDevice();
  const updateDraft = useDraftUpdate(SOLVE_DRAFT);
  const camera = useRef<CameraControl>(null);
  const [ready, setReady] = useState(false);
  const [capturing, setCapturing] = useState(false);
  const [torch, setTorch] = useState(false);
  const busy = capturing || picker.busyWith !== null;
  const frame = { width: size.width - 2 * space.xl, height: size.height * 0.3 };

  async function capture() {
    const original = `${SCRATCH_FOLDER}/${randomUUID()}`;
    haptics.send();
    setCapturing(true);
    try {
      const uri = await camera.current?.capture();
      if (uri === undefined) return;
      await files.moveIn(uri, original);
      updateDraft({ crop: framedPart(frame, size, await picker.copyFrom(original)) });
    } finally {
      setCapturing(false);
      files.remove(original);
    }
  }

  return (
    <>
      <photos.Camera
        ref={camera}
        torch={torch}
        onReady={() => setReady(true)}
        onFailure={onFailure}
      />
      <View style={[styles.frame, frame]} />
      <View style={styles.hint}>
        <OverlayLabel text={t('solve.aim')} />
      </View>
      <View style={styles.controls}>
        <OverlayButton
          large
          icon={Images}
          label={t('photo.gallery')}
          disabled={busy}
          onPress={() => picker.pick('gallery')}
        />
        <Touchable
          aria-label={t('photo.camera')}
          disabled={!ready || busy}
          onPress={capture}
          style={styles.shutterRing}
        >
          <View style={styles.shutter} />
        </Touchable>
        <OverlayButton
          large
          role="switch"
          aria-checked={torch}
          icon={torch ? Flashlight : FlashlightOff}
          label={t('solve.torch')}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { ...FRAME_STYLE, borderRadius: radius.card },
  hint: { position: 'absolute', top: 0, padding: space.lg },
  controls: {
    position: 'absolute',
    bottom: space.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxl,
  },
  shutterRing: { padding: 4, borderWidth: 4, borderColor: OVERLAY.ink, borderRadius: radius.pill },
  shutter: { width: 58, height: 58, borderRadius: radius.pill, backgroundColor: OVERLAY.ink },
});
