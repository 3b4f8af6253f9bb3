import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import type { Photo } from '../../jobs/tools/pictures.ts';
import { radius } from '../../ui/theme.ts';
import { Touchable, type Action } from '../../ui/touchable.tsx';
import { OverlayButton } from './overlay.tsx';
import { PictureViewer } from './picture-viewer.tsx';
import { Picture, type PictureProps } from './picture.tsx';

/** The size is the one to draw, in points. */
type ViewablePictureProps = Photo & Pick<PictureProps, 'onLoad'> & { onRemove?: Action };

/** A picture that opens on the whole screen when it is tapped or pinched. */
export function ViewablePicture({ onLoad, onRemove, ...photo }: ViewablePictureProps) {
  const { t } = useTranslation();
  const [viewing, setViewing] = useState(false);
  const view = () => setViewing(true);
  const pinch = usePinchGesture({ disableReanimated: true, onActivate: view });
  const { path, ...size } = photo;
  return (
    <View style={styles.frame}>
      <GestureDetector gesture={pinch}>
        <Touchable aria-label={t('photo.view')} onPress={view} style={styles.target}>
          <Picture path={path} onLoad={onLoad} style={[size, styles.picture]} />
        </Touchable>
      </GestureDetector>
      {onRemove && (
        <OverlayButton
          icon={X}
          label={t('photo.remove')}
          onPress={onRemove}
          style={styles.remove}
        />
      )}
      {viewing && <PictureViewer photo={photo} onClose={() => setViewing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  target: { alignItems: 'center', justifyContent: 'center' },
  picture: { borderRadius: radius.card },
  remove: { position: 'absolute', top: 0, end: 0 },
});
