import { replyPath, saveRecord, withEnd } from './call-record.ts';
import { changeRecord, type CallServices, type CallStore } from './call-state.ts';
import { toWav } from './pcm.ts';
import { listAsUnsettled, settleCall } from './settle.ts';

export type CallKeeper = ReturnType<typeof createCallKeeper>;

/** Writes a call to History as it goes, with the sound of each translation. */
export function createCallKeeper(services: CallServices, store: CallStore) {
  const { storage, reportError } = services;
  const { id, setup } = store.getState().record;
  const replySound: ArrayBuffer[] = [];

  /** Each save writes the whole record, so it makes up for any that failed. */
  async function closeTurn(): Promise<void> {
    const { openTurnId } = store.getState();
    const sound = replySound.splice(0);
    store.setState({ openTurnId: null });
    if (openTurnId && sound.length > 0) await keepSound(openTurnId, sound).catch(reportError);
    try {
      await storage.write((sql) => saveRecord(sql, store.getState().record));
      store.setState({ unsaved: false });
    } catch (error) {
      store.setState({ unsaved: true });
      reportError(error);
    }
  }

  async function keepSound(turnId: string, sound: ArrayBuffer[]) {
    await storage.files.write(replyPath(id, turnId), toWav(sound));
    changeRecord(store, { replayable: [...store.getState().record.replayable, turnId] });
  }

  function list(overdue: boolean) {
    listAsUnsettled(storage.values, { id, overdue }).catch(reportError);
  }

  return {
    openCall: () => list(false),
    closeTurn,
    addSound(pcm: ArrayBuffer) {
      if (setup.tool === 'interpret') replySound.push(pcm);
    },
    async closeCall() {
      await closeTurn();
      try {
        const end = await settleCall(services, id);
        if (end) changeRecord(store, withEnd(store.getState().record, end));
      } catch {
        list(true);
      }
      services.refreshAccount();
    },
  };
}
