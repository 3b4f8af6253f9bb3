import { createAudio, type Audio } from '../../mobile/src/device/audio/audio.ts';
import type {
  AudioDriver,
  Microphone,
  MicrophoneEvents,
  PickedFile,
  Speaker,
  SpeakerEvents,
} from '../../mobile/src/device/audio/driver.ts';
import type { Files } from '../../mobile/src/device/files.ts';
import { chooseFile } from './files.ts';
import { silentAac } from './silent-aac.ts';

const CAPTURE_FOLDER = 'capture';
const TICK_SECONDS = 0.1;

function openSpeaker(title: string, events: SpeakerEvents): Speaker {
  const element = document.createElement('audio');
  const listening = new AbortController();
  function tellStatus() {
    const { paused, currentTime, duration } = element;
    if (duration > 0) events.onStatus({ playing: !paused, position: currentTime, duration });
  }
  element.addEventListener('timeupdate', tellStatus, listening);
  element.addEventListener('pause', tellStatus, listening);
  element.addEventListener('ended', events.onFinished, listening);
  element.addEventListener('error', events.onFailed, listening);
  navigator.mediaSession.metadata = new MediaMetadata({ title });

  return {
    load: (uri) => (element.src = uri),
    // A pause rejects a start that is still under way, and a real failure has its own event.
    play: () => void Promise.allSettled([element.play()]),
    pause: () => element.pause(),
    seek: (seconds) => (element.currentTime = seconds),
    close() {
      listening.abort();
      element.pause();
    },
  };
}

/** Needs no microphone: it writes silence, and shows a level that rises and falls like speech. */
function openMicrophone(files: Files, maxSeconds: number, events: MicrophoneEvents): Microphone {
  const path = `${CAPTURE_FOLDER}/${crypto.randomUUID()}.aac`;
  let seconds = 0;
  let paused = false;
  const write = () => files.write(path, silentAac(seconds));
  const writing = setInterval(() => void write(), 1000);
  const ticking = setInterval(() => {
    if (!paused) seconds += TICK_SECONDS;
    const level = Math.abs(Math.sin(seconds * 9) * Math.sin(seconds * 2));
    events.onStatus({ paused, seconds, level });
    if (seconds >= maxSeconds) events.onEnded();
  }, TICK_SECONDS * 1000);

  return {
    path,
    pause: () => (paused = true),
    resume: () => (paused = false),
    close() {
      clearInterval(writing);
      clearInterval(ticking);
      return write();
    },
  };
}

async function pickFile(): Promise<PickedFile | null> {
  const file = await chooseFile();
  if (!file) return null;
  const uri = URL.createObjectURL(file);
  return { name: file.name, size: file.size, uri, release: () => URL.revokeObjectURL(uri) };
}

export function previewAudio(files: Files): Audio {
  const driver: AudioDriver = {
    activate: () => Promise.resolve(),
    deactivate: () => Promise.resolve(),
    openSpeaker,
    openMicrophone: (maxSeconds, events) =>
      Promise.resolve(openMicrophone(files, maxSeconds, events)),
    captureFolder: CAPTURE_FOLDER,
    pickFile,
  };
  return createAudio(driver, files);
}
