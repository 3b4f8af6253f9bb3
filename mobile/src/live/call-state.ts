import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CallAudio } from '../device/audio/call-audio.ts';
import type { CallRecord } from './call-record.ts';
import type { SettleServices } from './settle.ts';

export interface CallServices extends SettleServices {
  backendUrl: string;
  callAudio: CallAudio;
  refreshAccount: () => void;
  reportError: (error: unknown) => void;
}

export interface CallState {
  record: CallRecord;
  startedAt: string;
  phase: 'connecting' | 'live' | 'reconnecting' | 'paused' | 'ended';
  /** The turn that has been heard, and whose reply is not complete. */
  openTurnId: string | null;
  /** The turn whose reply the user has cut short. */
  skippedTurnId: string | null;
  speaking: boolean;
  muted: boolean;
  /** The last write to History failed. */
  unsaved: boolean;
}

export type CallStore = StoreApi<CallState>;

export type CallStatus = ReturnType<typeof statusOf>;

export function createCallStore(record: CallRecord): CallStore {
  return createStore<CallState>(() => ({
    record,
    startedAt: new Date().toISOString(),
    phase: 'connecting',
    openTurnId: null,
    skippedTurnId: null,
    speaking: false,
    muted: false,
    unsaved: false,
  }));
}

export function changeRecord(store: CallStore, changes: Partial<CallRecord>): void {
  store.setState(({ record }) => ({ record: { ...record, ...changes } }));
}

export function awaitsReply({ openTurnId, skippedTurnId }: CallState): boolean {
  return openTurnId !== null && openTurnId !== skippedTurnId;
}

/** What the call is doing, in a word. */
export function statusOf(state: CallState) {
  if (state.phase !== 'live') return state.phase;
  if (state.speaking) return 'speaking';
  if (awaitsReply(state)) return 'thinking';
  return state.muted ? 'muted' : 'listening';
}
