import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device.ts';
import { clearHistory, deleteItem } from '../jobs/delete-history.ts';
import { useJobTracker } from '../jobs/tracker.ts';
import { useStorage } from '../storage/storage.ts';

/** The `confirm` functions ask first, and are true if the user went ahead. */
export function useDeleting() {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  const storage = useStorage();
  const tracker = useJobTracker();

  async function run(deletion: Promise<void>): Promise<true> {
    await deletion;
    void tracker.resume();
    return true;
  }

  const ask = (subject: 'deleteItem' | 'clearAll') =>
    dialogs.confirm({
      title: t(`history.${subject}.title`),
      message: t(`history.${subject}.message`),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
    });

  return {
    deleteNow: (id: string) => run(deleteItem(storage, id)),
    confirmDelete: async (id: string) => (await ask('deleteItem')) && run(deleteItem(storage, id)),
    confirmClearAll: async () => (await ask('clearAll')) && run(clearHistory(storage)),
  };
}
