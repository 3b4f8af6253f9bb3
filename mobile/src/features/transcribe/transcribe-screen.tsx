import { COSTS, LIMITS, MEGABYTE } from '@multitool/contract';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { Redirect } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device.ts';
import { useFormat } from '../../i18n/format.ts';
import { deleteItem } from '../../jobs/delete-history.ts';
import { PermissionNotice, usePermission } from '../../results/permission.tsx';
import { itemRoute } from '../../results/routes.ts';
import { startTake } from '../../results/speech/takes.ts';
import { useAudioGate, useRecordingId } from '../../results/speech/use-audio.ts';
import { ToolIntro } from '../../results/tool-intro.tsx';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { useStorage } from '../../storage/storage.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Points } from '../../ui/points.tsx';
import { ScrollColumn } from '../../ui/screen.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { addRecording, importRecording } from './new-recording.ts';

/** The longest recording, and the copy that is made of it when it ends. */
const ROOM_TO_RECORD = 2 * LIMITS.audioBytes;
const megabytes = LIMITS.audioBytes / MEGABYTE;

/** Recording and importing are free and work offline. The price comes on the item's own screen. */
export function TranscribeScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const device = useDevice();
  const storage = useStorage();
  const microphone = usePermission('microphone');
  const isAudioFree = useAudioGate();
  const attempt = useAttempt();
  const recordingId = useRecordingId();
  const [importedId, setImportedId] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  async function record() {
    const hasRoom = storage.files.freeBytes() >= ROOM_TO_RECORD;
    setProblem(hasRoom ? null : t('recording.noSpace'));
    if (!hasRoom || !isAudioFree() || !(await microphone.request())) return;
    const id = randomUUID();
    const title = t('recording.title', { when: format.dateAndTime(new Date().toISOString()) });
    await addRecording(storage, { id, title, content: null });
    try {
      const take = await startTake(device, storage, { id, use: 'recording' });
      attempt(() => take?.saved);
    } finally {
      if (device.audio.recorder.getState()?.id !== id) await deleteItem(storage, id);
    }
  }

  async function pick() {
    const file = await device.audio.pickFile();
    if (!file) return;
    const id = randomUUID();
    const fits = await importRecording(device, storage, { ...file, id }).finally(file.release);
    if (fits) setImportedId(id);
    else setProblem(t('transcribe.tooLarge', { megabytes }));
  }

  const starting = useMutation({ mutationFn: record });
  const importing = useMutation({ mutationFn: pick });
  const price = t('common.credits', { count: COSTS.transcribePerMinute });
  const itemId = recordingId ?? importedId;

  if (itemId !== null) return <Redirect href={itemRoute({ id: itemId, tool: 'transcribe' })} />;
  return (
    <ToolScreen
      title={t('tools.transcribe')}
      footer={
        <>
          <Button
            kind="soft"
            icon={FileUp}
            label={t('transcribe.import')}
            busy={importing.isPending}
            onPress={importing.mutateAsync}
          />
          <Button
            icon={Mic}
            label={t('recording.record')}
            busy={starting.isPending}
            onPress={starting.mutateAsync}
          />
        </>
      }
    >
      <ScrollColumn>
        {microphone.status === 'denied' && <PermissionNotice permission="microphone" />}
        {problem !== null && <Notice tone="error" title={problem} />}
        <ToolIntro tool="transcribe" />
        <Points
          points={[
            t('transcribe.points.record'),
            t('transcribe.points.import', { megabytes }),
            t('transcribe.points.price', { price }),
          ]}
        />
      </ScrollColumn>
    </ToolScreen>
  );
}
