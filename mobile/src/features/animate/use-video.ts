import { useEvent } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent } from 'react';
import { useAudioClaim } from '../../results/speech/use-audio.ts';
import { useStorage } from '../../storage/storage.ts';

/** A player that has the speaker to itself while it plays, and pauses when its screen is covered. */
export function useVideo(path: string): VideoPlayer {
  const { files } = useStorage();
  const claim = useAudioClaim();
  const focused = useIsFocused();
  const player = useVideoPlayer({ uri: files.uri(path) }, (created) => {
    created.loop = true;
  });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });

  const takeSpeaker = useEffectEvent(async () => {
    const release = await claim('video', () => player.pause());
    if (!release) player.pause();
    return release;
  });

  useEffect(() => {
    if (!isPlaying) return;
    const taking = takeSpeaker();
    return () => void taking.then((release) => release?.());
  }, [isPlaying]);

  useEffect(() => {
    if (!focused) player.pause();
  }, [focused, player]);

  return player;
}
