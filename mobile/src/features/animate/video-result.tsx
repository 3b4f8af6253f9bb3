import { VideoView } from 'expo-video';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useColumnFit } from '../../results/pictures/fit.ts';
import type { MadeFile } from '../../results/pictures/made-file.ts';
import { MediaActions } from '../../results/pictures/media-actions.tsx';
import { OVERLAY } from '../../results/pictures/overlay.tsx';
import { SavedMediaScreen } from '../../results/pictures/saved-media-screen.tsx';
import { radius } from '../../ui/theme.ts';
import { useVideo } from './use-video.ts';

const TALL = { width: 9, height: 16 };
const WIDE = { width: 16, height: 9 };
// The system's controls need more width than a tall video would have at a picture's height.
const SHARE_OF_HEIGHT = 0.58;

export function VideoResult({ made }: { made: MadeFile<'animate'> }) {
  const { t } = useTranslation();
  const player = useVideo(made.path);
  const { photo } = made.input;
  const size = useColumnFit(photo.height > photo.width ? TALL : WIDE, SHARE_OF_HEIGHT);
  return (
    <>
      <VideoView
        aria-label={t('animate.video')}
        player={player}
        nativeControls
        // Android's default surface cannot be clipped to rounded corners.
        surfaceType="textureView"
        style={[styles.video, size]}
      />
      <MediaActions made={made} />
    </>
  );
}

export function SavedVideoScreen() {
  return <SavedMediaScreen Result={VideoResult} />;
}

const styles = StyleSheet.create({
  video: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: OVERLAY.ground,
  },
});
