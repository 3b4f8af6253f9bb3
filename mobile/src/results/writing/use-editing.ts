import { useState } from 'react';
import type { ItemKey } from '../../jobs/tools/writing.ts';
import type { Sql } from '../../storage/database.ts';
import type { Item } from '../../storage/items.ts';
import { useStorage } from '../../storage/storage.ts';
import { useAttempt } from '../../ui/use-attempt.ts';

/** An item's content as the user edits it. Every change is on screen at once, and then saved. */
export function useEditing<Content>(
  item: Item<Content> | undefined,
  save: (sql: Sql, item: ItemKey, content: Content) => Promise<void>,
) {
  const storage = useStorage();
  const attempt = useAttempt();
  const [editing, setEditing] = useState(false);
  const [edited, setEdited] = useState<Content>();
  const store = (content: Content) => item && storage.write((sql) => save(sql, item, content));

  return {
    editing,
    content: edited ?? item?.content,
    change: (content: Content) => {
      setEdited(content);
      attempt(() => store(content));
    },
    toggle: async () => {
      // Once more, so that the editor stays open if the last change could not be saved.
      if (editing && edited !== undefined) await store(edited);
      setEditing(!editing);
    },
  };
}
