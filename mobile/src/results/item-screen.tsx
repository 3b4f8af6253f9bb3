import type { JobTool } from '@multitool/contract';
import { router, useLocalSearchParams } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { getJob } from '../jobs/job-rows.ts';
import type { LocalJob } from '../jobs/local-job.ts';
import { getItem, type Item } from '../storage/items.ts';
import { useLocalQuery } from '../storage/use-local-query.ts';
import { IconButton } from '../ui/icon-button.tsx';
import { Screen, type ScreenProps } from '../ui/screen.tsx';
import { useDeleting } from './use-deleting.ts';

export interface SavedItem<Name extends JobTool, Content> {
  item: Item<Content>;
  job: LocalJob<Name> | null;
}

/** An item with the job that it shows. Null if there is none, and undefined while it is being read. */
export function useSavedItem<Name extends JobTool, Content = null>(
  id: string,
): SavedItem<Name, Content> | null | undefined {
  return useLocalQuery(['item', id], async (sql) => {
    const item = await getItem<Content>(sql, id);
    return item && { item, job: item.jobId === null ? null : await getJob<Name>(sql, item.jobId) };
  });
}

/** The id in a route such as `/image/[id]`. */
export function useItemId(): string {
  return useLocalSearchParams<{ id: string }>().id;
}

/** The frame of a saved item's own screen. */
export function ItemScreen({
  item,
  ...props
}: { item: Item } & Pick<ScreenProps, 'footer' | 'children'>) {
  const { t } = useTranslation();
  const { confirmDelete } = useDeleting();

  async function remove() {
    if (await confirmDelete(item.id)) router.back();
  }

  return (
    <Screen
      {...props}
      title={t(`tools.${item.tool}`)}
      headerEnd={<IconButton icon={Trash2} label={t('common.delete')} onPress={remove} />}
    />
  );
}
