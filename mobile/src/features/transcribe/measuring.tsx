import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../jobs/local-job.ts';
import { useJobTracker } from '../../jobs/tracker.ts';
import { uploadFailure } from '../../jobs/uploads.ts';
import { useFailureText } from '../../results/job-outcome.tsx';
import { toolRoute } from '../../results/routes.ts';
import { setItemSound } from '../../results/speech/takes.ts';
import { useDeleting } from '../../results/use-deleting.ts';
import { useStorage } from '../../storage/storage.ts';
import { BusyLine } from '../../ui/busy-line.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useReplaceScreen } from '../../ui/use-replace-screen.ts';

/** Has the server measure a file, which gives its price. */
export function Measuring({ itemId, path }: { itemId: string; path: string }) {
  const { t } = useTranslation();
  const storage = useStorage();
  const { uploads } = useJobTracker();
  const { confirmDelete } = useDeleting();
  const replaceScreen = useReplaceScreen();
  const failureText = useFailureText();

  async function measure(): Promise<Failure | null> {
    const upload = await uploads.send(path);
    if (upload.kind !== 'audio') return { code: 'unsupported_media', flaw: 'no_sound' };
    await setItemSound(storage, itemId, { path, seconds: upload.durationSeconds });
    return null;
  }

  async function startOver() {
    if (await confirmDelete(itemId)) replaceScreen(toolRoute('transcribe'));
  }

  const { data, error, fetchStatus, refetch } = useQuery({
    queryKey: ['length', path],
    queryFn: measure,
    // Each try sends the whole file, so only the user asks for another.
    retry: false,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
  const failure = error ? uploadFailure(error) : data;

  if (fetchStatus === 'paused') return null;
  if (fetchStatus === 'fetching' || !failure) {
    return (
      <Card>
        <BusyLine label={t('transcribe.measuring')} />
      </Card>
    );
  }
  return (
    <Notice tone="error" title={failureText(failure)} detail={t('job.notCharged')}>
      {failure.code === 'unsupported_media' || failure.code === 'too_large' ? (
        <Button small label={t('transcribe.startOver')} onPress={startOver} />
      ) : (
        <Button small label={t('common.retry')} onPress={refetch} />
      )}
    </Notice>
  );
}
