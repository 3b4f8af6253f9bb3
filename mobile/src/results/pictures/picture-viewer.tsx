import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Photo } from '../../jobs/tools/pictures.ts';
import { space } from '../../ui/theme.ts';
import { fitWithin } from './fit.ts';
import { OverlayButton, STAGE_STYLE } from './overlay.tsx';
import { Picture } from './picture.tsx';
import { useZoom } from './use-zoom.ts';

/** A picture on the whole screen, to zoom into. */
export function PictureViewer({ photo, onClose }: { photo: Photo; onClose: () => void }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const size = fitWithin(photo, { width, height });
  const zoom = useZoom(size, { width, height });
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is a window of its own, outside the app's root view. */}
      <GestureHandlerRootView>
        <GestureDetector gesture={zoom.gesture}>
          <View collapsable={false} style={STAGE_STYLE}>
            <Animated.View style={zoom.style}>
              <Picture path={photo.path} allowDownscaling={false} style={size} />
            </Animated.View>
          </View>
        </GestureDetector>
        <View style={[styles.bar, { top }]} onAccessibilityEscape={onClose}>
          <OverlayButton icon={X} label={t('common.close')} onPress={onClose} />
          <View style={styles.zoomButtons}>
            <OverlayButton icon={ZoomOut} label={t('photo.zoomOut')} onPress={zoom.zoomOut} />
            <OverlayButton icon={ZoomIn} label={t('photo.zoomIn')} onPress={zoom.zoomIn} />
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    start: 0,
    end: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: space.sm,
  },
  zoomButtons: { flexDirection: 'row' },
});
