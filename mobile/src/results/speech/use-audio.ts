import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { Audio } from '../../device/audio/audio.ts';
import type { Playback, Player } from '../../device/audio/player.ts';
import type { Recorder } from '../../device/audio/recorder.ts';
import { useDevice } from '../../device/device.ts';
import { useToast } from '../../ui/toast.tsx';

/** Gives the check to make before playing or recording. It tells the user why when it is false. */
export function useAudioGate(): () => boolean {
  const { t } = useTranslation();
  const { isBusy } = useDevice().audio;
  const toast = useToast();
  return () => {
    if (isBusy()) toast(t('audio.busy'));
    return !isBusy();
  };
}

export function useAudioClaim(): Audio['claim'] {
  const { claim } = useDevice().audio;
  const isAudioFree = useAudioGate();
  return async (use, onLost) => (isAudioFree() ? claim(use, onLost) : null);
}

export function usePlay(): Player['play'] {
  const { player } = useDevice().audio;
  const isAudioFree = useAudioGate();
  return async (track, fromSeconds) => {
    if (isAudioFree()) await player.play(track, fromSeconds);
  };
}

/** One fact about what is playing. Only a change in that fact renders again. */
export function usePlayback<Fact>(select: (playback: Playback) => Fact): Fact {
  const { player } = useDevice().audio;
  return useSyncExternalStore(player.subscribe, () => select(player.getState()));
}

export function useIsPlaying(trackId: string): boolean {
  return usePlayback(({ track, playing }) => playing && track?.id === trackId);
}

/** One fact about what is being recorded. */
export function useTake<Fact>(select: (take: ReturnType<Recorder['getState']>) => Fact): Fact {
  const { recorder } = useDevice().audio;
  return useSyncExternalStore(recorder.subscribe, () => select(recorder.getState()));
}

/** The item that is being recorded, if there is one. */
export function useRecordingId(): string | null {
  return useTake((take) => (take?.use === 'recording' ? take.id : null));
}
