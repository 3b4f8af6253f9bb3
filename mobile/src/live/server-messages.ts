import { withTurn, type ServerMessage } from '@multitool/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { ACCOUNT, keepAccount } from '../account/account.ts';
import type { KeptValues } from '../storage/kept-values.ts';
import type { CallKeeper } from './call-keeper.ts';
import { withEnd, withMissedTurns, type Ending } from './call-record.ts';
import { changeRecord, type CallStore } from './call-state.ts';

interface Listener {
  store: CallStore;
  keeper: CallKeeper;
  values: KeptValues;
  hush: () => void;
  end: (ending: Ending) => void;
}

/** What each of the server's messages does to a call. */
export function obey(message: ServerMessage, { store, keeper, values, hush, end }: Listener): void {
  const { record, startedAt } = store.getState();
  switch (message.type) {
    case 'meter': {
      const account = values.get(ACCOUNT);
      const balance = account && { ...account.balance, ...message.balance };
      if (balance) void keepAccount(values, { ...account, balance });
      changeRecord(store, { costCredits: message.costCredits });
      break;
    }
    case 'ready':
      changeRecord(store, { turns: withMissedTurns(record.turns, message.turns) });
      store.setState({ phase: 'live' });
      void keeper.closeTurn();
      break;
    case 'turn':
      changeRecord(store, { turns: withTurn(record.turns, message.turn) });
      store.setState({ openTurnId: message.turn.id });
      if (message.finished) void keeper.closeTurn();
      break;
    case 'heartbeat':
      changeRecord(store, { seconds: differenceInSeconds(Date.now(), startedAt) });
      break;
    case 'interrupted':
      hush();
      break;
    case 'ended':
      changeRecord(store, withEnd(record, message));
      end({ reason: message.reason });
      break;
    case 'error': {
      const { code, retryAt } = message.error;
      // A call that has been paid for is worth dialling again.
      if (code !== 'busy' || record.costCredits === 0) end({ reason: code, retryAt });
    }
  }
}
