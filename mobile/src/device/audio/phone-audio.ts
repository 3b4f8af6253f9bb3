import { setAudioModeAsync, setIsAudioActiveAsync, type AudioMode } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { CAPTURE_FOLDER } from './capture-folder.ts';
import type { AudioDriver, AudioUse, PickedFile } from './driver.ts';
import { openMicrophone } from './phone-microphone.ts';
import { openSpeaker } from './phone-speaker.ts';

const ALOUD: AudioMode = {
  playsInSilentMode: true,
  shouldRouteThroughEarpiece: false,
  shouldPlayInBackground: true,
  // Lock-screen controls need this mode, and so does a pause for a phone call on Android.
  interruptionMode: 'doNotMix',
  allowsRecording: false,
  allowsBackgroundRecording: false,
};

const MODES: Record<AudioUse, AudioMode> = {
  playback: ALOUD,
  video: ALOUD,
  call: { ...ALOUD, allowsRecording: true },
  dictation: { ...ALOUD, allowsRecording: true },
  recording: {
    ...ALOUD,
    allowsRecording: true,
    allowsBackgroundRecording: true,
    // On iOS any other app's sound would halt an exclusive session, and it could not start again
    // from the background.
    interruptionMode: 'duckOthers',
  },
};

// expo-file-system has a picker too, but on Android it does not give the file's name.
async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    type: ['audio/*', 'video/*', 'application/ogg'],
    copyToCacheDirectory: false,
  });
  if (!assets?.[0]) return null;
  const { name, uri, size } = assets[0];
  function release() {
    // iOS hands over a copy, and Android the user's own file.
    if (Platform.OS === 'ios') new File(uri).delete();
  }
  return { name, uri, size, release };
}

export const phoneAudioDriver: AudioDriver = {
  async activate(use) {
    await setAudioModeAsync(MODES[use]);
    await setIsAudioActiveAsync(true);
  },
  async deactivate() {
    // iOS reports an error if a sound is still dying away, and lets the session go all the same.
    await Promise.allSettled([setIsAudioActiveAsync(false)]);
  },
  openSpeaker,
  openMicrophone,
  captureFolder: CAPTURE_FOLDER,
  pickFile,
};
