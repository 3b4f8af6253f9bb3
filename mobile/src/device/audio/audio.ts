import type { Files } from '../files.ts';
import type { AudioDriver } from './driver.ts';
import { createPlayer, type Player } from './player.ts';
import { createRecorder, type Recorder } from './recorder.ts';
import { createSession, type Session } from './session.ts';

/** The one owner of the phone's audio, so that only one thing plays or records at a time. */
export interface Audio extends Session {
  player: Player;
  recorder: Recorder;
  /** Lets the user choose a sound or video file. Null if they chose none. */
  pickFile: AudioDriver['pickFile'];
}

export function createAudio(driver: AudioDriver, files: Files): Audio {
  const session = createSession(driver);
  return {
    ...session,
    player: createPlayer(driver, files, session),
    recorder: createRecorder(driver, session),
    pickFile: driver.pickFile,
  };
}
