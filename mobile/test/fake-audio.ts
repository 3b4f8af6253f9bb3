import { silentAac } from '../../dev/preview/silent-aac.ts';
import { createAudio } from '../src/device/audio/audio.ts';

/** The app's own audio module, over a speaker, a microphone and a picker that a test works. */
export function fakeAudio(files) {
  const speaker = fakeSpeaker(files);
  const microphone = fakeMicrophone(files);
  let mode = null;
  let picked = null;
  let waking = null;
  const driver = {
    async activate(use) {
      await waking?.promise;
      mode = use;
    },
    deactivate: async () => (mode = null),
    openSpeaker: speaker.open,
    openMicrophone: microphone.open,
    captureFolder: 'capture',
    pickFile: async () => picked,
  };

  return {
    ...createAudio(driver, files),
    speaker,
    microphone,
    mode: () => mode,
    /** Makes the phone's audio slow to wake. Gives the function that ends the wait. */
    wakeSlowly() {
      waking = Promise.withResolvers();
      return async () => waking.resolve();
    },
    /** Sets the file that the user chooses in the picker. */
    offerFile(name, bytes, size = bytes.length) {
      const uri = `file:///inbox/${name}`;
      files.outside.set(uri, Buffer.from(bytes));
      picked = { name, uri, size, release: () => files.outside.delete(uri) };
    },
  };
}

function fakeSpeaker(files) {
  const SILENT = { path: null, title: null, playing: false, position: 0, events: null };
  const speaker = {
    ...SILENT,
    open(title, events) {
      Object.assign(speaker, { title, events });
      return {
        load: (uri) =>
          Object.assign(speaker, { path: uri.replace(files.uri(''), ''), position: 0 }),
        play: () => (speaker.playing = true),
        pause: () => (speaker.playing = false),
        seek: (seconds) => (speaker.position = seconds),
        close: () => Object.assign(speaker, SILENT),
      };
    },
    /** What the system does to the sound, such as moving on or pausing for a phone call. */
    report({ playing = speaker.playing, position = speaker.position, duration = 0 }) {
      Object.assign(speaker, { playing, position });
      speaker.events.onStatus({ playing, position, duration });
    },
    finish() {
      speaker.playing = false;
      speaker.events.onFinished();
    },
  };
  return speaker;
}

function fakeMicrophone(files) {
  let takes = 0;
  const microphone = {
    isOpen: false,
    async open(_, { onStatus, onEnded: end }) {
      const path = `capture/take-${++takes}.aac`;
      Object.assign(microphone, { isOpen: true, paused: false, seconds: 0, path, onStatus, end });
      await microphone.hear(0);
      return {
        path,
        pause: () => (microphone.paused = true),
        resume: () => (microphone.paused = false),
        close: async () => (microphone.isOpen = false),
      };
    },
    hear(seconds) {
      if (!microphone.paused) microphone.seconds += seconds;
      microphone.onStatus({ paused: microphone.paused, seconds: microphone.seconds, level: 0.5 });
      return files.write(microphone.path, silentAac(microphone.seconds));
    },
  };
  return microphone;
}
