import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device.ts';
import { getItem } from '../../storage/items.ts';
import { useStorage } from '../../storage/storage.ts';
import { useLocalQuery } from '../../storage/use-local-query.ts';
import { useToast } from '../../ui/toast.tsx';
import { recoverTakes } from './takes.ts';
import { useRecordingId } from './use-audio.ts';

/** What sound needs whichever screen is open. */
export function useAudioUpkeep(): void {
  const { t } = useTranslation();
  const device = useDevice();
  const storage = useStorage();
  const toast = useToast();
  const { player, recorder } = device.audio;
  const recordingId = useRecordingId();
  const recordingWasDeleted = useLocalQuery(
    ['recordingDeleted', recordingId],
    async (sql) => recordingId !== null && (await getItem(sql, recordingId)) === null,
  );

  useEffect(() => {
    recoverTakes(device, storage).catch(device.reportError);
  }, [device, storage]);

  useEffect(() => {
    if (recordingWasDeleted) void recorder.stop();
  }, [recorder, recordingWasDeleted]);

  useEffect(
    () =>
      player.subscribe(({ failed }) => {
        if (failed) toast(t('audio.unplayable'));
      }),
    [player, toast, t],
  );
}
