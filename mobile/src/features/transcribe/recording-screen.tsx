import { useTranslation } from 'react-i18next';
import { jobsOfItem } from '../../jobs/job-rows.ts';
import { useMarkSeen } from '../../jobs/use-job.ts';
import { useItemId } from '../../results/item-screen.tsx';
import { getItem } from '../../storage/items.ts';
import { useLocalQuery } from '../../storage/use-local-query.ts';
import { Screen } from '../../ui/screen.tsx';
import type { RecordingItem } from './new-recording.ts';
import { RecorderScreen } from './recorder-screen.tsx';
import { TranscriptScreen } from './transcript-screen.tsx';

/** One recording, from its first second to its finished transcript. */
export function RecordingScreen() {
  const { t } = useTranslation();
  const id = useItemId();
  const { item, jobs = [] } =
    useLocalQuery(['recording', id], async (sql) => ({
      item: await getItem<RecordingItem['content']>(sql, id),
      jobs: await jobsOfItem(sql, id, ['transcribe']),
    })) ?? {};
  useMarkSeen(jobs.at(-1));

  if (!item) return <Screen title={t('tools.transcribe')} />;
  if (!item.content) return <RecorderScreen item={item} />;
  return <TranscriptScreen item={item} sound={item.content} jobs={jobs} />;
}
