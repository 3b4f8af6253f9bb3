import type { ComponentType } from 'react';
import { Screen, ScrollColumn } from '../../ui/screen.tsx';
import { ItemScreen, useItemId, useSavedItem } from '../item-screen.tsx';
import { madeFileOf, type MadeFile, type MediaTool } from './made-file.ts';
import { UsedPrompt } from './prompt.tsx';

/** A picture, a video or music from History, with the words that it was made from. */
export function SavedMediaScreen<Name extends MediaTool>(props: {
  Result: ComponentType<{ made: MadeFile<Name> }>;
}) {
  const saved = useSavedItem<Name>(useItemId());
  const made = madeFileOf(saved?.job);
  if (!saved || !made) return <Screen title="" />;
  return (
    <ItemScreen item={saved.item}>
      <ScrollColumn>
        <props.Result made={made} />
        <UsedPrompt text={made.input.prompt} />
      </ScrollColumn>
    </ItemScreen>
  );
}
