import type { CallRecord } from '../../live/call-record.ts';
import { Screen } from '../../ui/screen.tsx';
import { ItemScreen, useItemId, useSavedItem } from '../item-screen.tsx';
import { CallOutcome } from './call-outcome.tsx';
import { TranscriptActions, TurnList } from './turn-list.tsx';

export function SavedCallScreen() {
  const item = useSavedItem<never, CallRecord>(useItemId())?.item;
  if (!item) return <Screen title="" />;
  return (
    <ItemScreen item={item}>
      <TurnList
        record={item.content}
        ListHeaderComponent={
          <>
            <CallOutcome record={item.content} />
            <TranscriptActions record={item.content} />
          </>
        }
      />
    </ItemScreen>
  );
}
