import { createAudioPlayer, type AudioStatus } from 'expo-audio';
import type { Speaker, SpeakerEvents } from './driver.ts';

const STATUS_INTERVAL_MS = 250;

/** The native player pauses by itself for a phone call and for an unplugged headset. */
export function openSpeaker(title: string, events: SpeakerEvents): Speaker {
  const player = createAudioPlayer(null, {
    updateInterval: STATUS_INTERVAL_MS,
    // Or the session would end between two files, and a locked phone would not start the next.
    keepAudioSessionActive: true,
  });
  let seekWhenLoaded: number | null = null;

  function seek(seconds: number) {
    seekWhenLoaded = player.isLoaded ? null : seconds;
    // Without the tolerances, iOS may land anywhere near.
    if (seekWhenLoaded === null) void player.seekTo(seconds, 0, 0);
  }

  function onStatus({ error, didJustFinish, isLoaded, ...status }: AudioStatus) {
    const { timeControlStatus, currentTime: position, duration } = status;
    if (error) events.onFailed();
    else if (didJustFinish) events.onFinished();
    else if (seekWhenLoaded !== null) seek(seekWhenLoaded);
    else if (isLoaded)
      events.onStatus({ playing: timeControlStatus !== 'paused', position, duration });
  }

  const subscription = player.addListener('playbackStatusUpdate', onStatus);
  player.setActiveForLockScreen(true, { title }, { showSeekBackward: true, showSeekForward: true });

  return {
    load: (uri) => player.replace({ uri }),
    play: () => player.play(),
    pause: () => player.pause(),
    seek,
    close() {
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.release();
    },
  };
}
