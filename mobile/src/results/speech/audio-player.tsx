import { useFocusEffect } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/device.ts';
import { Card } from '../../ui/card.tsx';
import { UNMIRRORED } from '../../ui/direction.ts';
import { EdgeSwipeOnly } from '../../ui/edge-swipe-only.tsx';
import { space } from '../../ui/theme.ts';
import { RoundButton } from './round-button.tsx';
import { SeekBar } from './seek-bar.tsx';
import { usePlay, usePlayback } from './use-audio.ts';

interface AudioPlayerProps {
  path: string;
  /** For the lock screen. */
  title: string;
  /** The length to show until the file has been opened. */
  seconds?: number;
  onSeek?: (seconds: number) => void;
}

export const fileTrack = (path: string, title: string) => ({ id: path, title, paths: [path] });

/** Plays one file, for as long as its screen is in front. */
export function AudioPlayer({ path, title, seconds = 0, onSeek }: AudioPlayerProps) {
  const { t } = useTranslation();
  const { player } = useDevice().audio;
  const play = usePlay();
  const playback = usePlayback((now) => (now.track?.id === path ? now : null));
  const [startAt, setStartAt] = useState(0);

  useFocusEffect(useCallback(() => () => player.pause(path), [player, path]));
  useEffect(() => () => player.stop(path), [player, path]);

  async function start() {
    await play(fileTrack(path, title), playback ? undefined : startAt);
    setStartAt(0);
  }

  function seek(position: number) {
    if (playback) player.seek(position);
    else setStartAt(position);
    onSeek?.(position);
  }

  return (
    <Card style={[UNMIRRORED, styles.card]}>
      <EdgeSwipeOnly />
      {playback?.playing ? (
        <RoundButton icon={Pause} label={t('audio.pause')} onPress={() => player.pause(path)} />
      ) : (
        <RoundButton icon={Play} label={t('audio.play')} onPress={start} />
      )}
      <SeekBar
        position={playback?.position ?? startAt}
        duration={playback?.duration || seconds}
        onSeek={seek}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
  },
});
