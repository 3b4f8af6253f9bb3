import { CALL, type CallStart } from '@multitool/contract';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { createCallKeeper } from './call-keeper.ts';
import { newRecord, replyPath, type Ending } from './call-record.ts';
import { createCallSocket } from './call-socket.ts';
import {
  awaitsReply,
  changeRecord,
  createCallStore,
  type CallServices,
  type CallState,
} from './call-state.ts';
import { fromWav } from './pcm.ts';
import { obey } from './server-messages.ts';
import { takeTurns } from './turn-taking.ts';

export type Call = ReturnType<typeof createCall>;

/** A call from dialling to its end. It pauses when the app goes to the background. */
export function createCall(services: CallServices, start: CallStart) {
  const { values, files } = services.storage;
  const store = createCallStore(newRecord(start.id, start.setup));
  const { getState, setState } = store;
  // Apart from the state, since it changes many times a second and only the orb follows it.
  const level = createStore(() => 0);
  const keeper = createCallKeeper(services, store);
  let afterEnd: ((ending: Ending) => void) | undefined;
  let pauseLimit: ReturnType<typeof setTimeout> | undefined;
  const isLive = () => getState().phase === 'live';

  const sound = takeTurns(services.callAudio, {
    onSpeech(pcm) {
      if (isLive()) socket.sendSound(pcm);
    },
    onPause: () => socket.send({ type: 'pause' }),
    onSpeaking: (speaking) => setState({ speaking }),
    onLevel: level.setState,
    onInterrupted: pause,
  });

  const socket = createCallSocket(services.backendUrl, start, {
    onMessage: (message) => obey(message, { store, keeper, values, hush: sound.hush, end }),
    onSound(pcm) {
      keeper.addSound(pcm);
      if (awaitsReply(getState())) sound.play(pcm);
    },
    onDropped() {
      if (!isLive()) return;
      setState({ phase: 'reconnecting' });
      void keeper.closeTurn();
    },
    onGaveUp: () => end({ reason: 'disconnected' }),
  });

  function enter(phase: CallState['phase']) {
    setState({ phase });
    clearTimeout(pauseLimit);
    if (phase !== 'paused') return;
    pauseLimit = setTimeout(() => end({ reason: 'silence' }), CALL.silenceMs);
  }

  /** The microphone comes first, so that nothing is charged for a call that cannot hear. */
  async function connect(): Promise<boolean> {
    enter('connecting');
    const canHear = await sound.open().catch(services.reportError);
    if (canHear && getState().phase === 'connecting') socket.dial();
    return canHear === true;
  }

  function disconnect(phase: 'paused' | 'ended') {
    enter(phase);
    socket.close();
    sound.close().catch(services.reportError);
  }

  function pause() {
    if (getState().phase === 'ended') return;
    disconnect('paused');
    void keeper.closeTurn();
  }

  function end(ending: Ending) {
    if (getState().phase === 'ended') return;
    socket.send({ type: 'end' });
    changeRecord(store, { ending });
    disconnect('ended');
    void keeper.closeCall();
    afterEnd?.(ending);
  }

  function interrupt() {
    setState({ skippedTurnId: getState().openTurnId });
    sound.hush();
  }

  function begin(onEnded: (ending: Ending) => void) {
    const stopWatching = watchPhone({ onOffline: socket.dropNow, onBackground: pause });
    afterEnd = (ending) => {
      stopWatching();
      onEnded(ending);
    };
    keeper.openCall();
    // A purchase that Start led to can complete after the user has left the app.
    if (AppState.currentState === 'background') {
      pause();
      return;
    }
    void connect().then((canHear) => {
      if (!canHear) end({ reason: 'no_microphone' });
    });
  }

  return {
    store,
    level,
    begin,
    interrupt,
    hangUp: () => end({ reason: 'hung_up' }),
    /** False if something else still has the microphone. */
    async resume() {
      const canHear = await connect();
      if (!canHear) pause();
      return canHear;
    },
    setMuted(muted: boolean) {
      sound.setMuted(muted);
      setState({ muted });
    },
    async replay(turnId: string) {
      const file = await files.read(replyPath(start.id, turnId));
      interrupt();
      sound.play(fromWav(file));
    },
  };
}

function watchPhone(events: { onOffline: () => void; onBackground: () => void }): () => void {
  const stopWatchingNetwork = onlineManager.subscribe((online) => {
    if (!online) events.onOffline();
  });
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'background') events.onBackground();
  });
  return () => {
    stopWatchingNetwork();
    appState.remove();
  };
}
