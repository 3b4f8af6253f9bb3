import type { CallRecord } from '../../live/call-record.ts';
import { ItemScreen, useItemId, useSavedItem } from '../item-screen.tsx';
import { CallResult } from './call-result.tsx';

export function SavedCallScreen() {
  const saved = useSavedItem<never, CallRecord>(useItemId());
  if (!saved) return null;
  return (
    <ItemScreen item={saved.item}>
      <CallResult record={saved.item.content} />
    </ItemScreen>
  );
}
