import { replyPath, saveRecord, withEnd } from './call-record.ts';
import { changeRecord, type CallServices, type CallStore } from './call-state.ts';
import { toWav } from './pcm.ts';
import { listAsUnsettled, settleCall, type UnsettledCall } from './settle.ts';

export type CallKeeper = ReturnType<typeof createCallKeeper>;

/** Writes a call to History as it goes, with the sound of each translation. */
export function createCallKeeper(services: CallServices, store: CallStore) {
  const { storage, reportError } = services;
  const { id, setup } = store.getState().record;
  const replySound: ArrayBuffer[] = [];

  /** Each save writes the whole record, so it makes up for any that failed. */
  async function closeTurn(): Promise<void> {
    const { record, openTurnId } = store.getState();
    const turn = record.turns.find((each) => each.id === openTurnId);
    const sound = replySound.splice(0);
    store.setState({ openTurnId: null });
    list(unsettled());
    // A refusal withdraws a reply's words, and its sound goes with them.
    if (turn?.reply && sound.length > 0) await keepSound(turn.id, sound).catch(reportError);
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

  function unsettled(): UnsettledCall {
    const { record } = store.getState();
    return { id, overdue: false, blank: record.turns.length === 0 ? record : null };
  }

  function list(call: UnsettledCall) {
    listAsUnsettled(storage.values, call).catch(reportError);
  }

  return {
    openCall: () => list(unsettled()),
    closeTurn,
    addSound(pcm: ArrayBuffer) {
      if (setup.tool === 'interpret') replySound.push(pcm);
    },
    async closeCall() {
      await closeTurn();
      try {
        const end = await settleCall(services, unsettled());
        if (end) changeRecord(store, withEnd(store.getState().record, end));
      } catch {
        list({ ...unsettled(), overdue: true });
      }
      services.refreshAccount();
    },
  };
}
