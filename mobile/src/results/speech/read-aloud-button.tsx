import { firstCharacters, readAloudCost } from '@multitool/contract';
import { spokenText } from '@multitool/contract/markdown';
import Pause from 'lucide-react-native/icons/pause';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SpendIconButton } from '../../account/spend-button.tsx';
import { useDevice } from '../../device/device.ts';
import { readingOf } from '../../jobs/tools/speech.ts';
import { useStartJob } from '../../jobs/use-start-job.ts';
import { VOICE } from '../../storage/settings.ts';
import { useStorage } from '../../storage/storage.ts';
import { useLocalQuery } from '../../storage/use-local-query.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { partsOf, readingTrackId } from './reading.ts';
import { useAudioGate, useIsPlaying, usePlay } from './use-audio.ts';

const TITLE_CHARACTERS = 80;

/** Reads an item's Markdown aloud. The sound is kept with the item, so the same text is paid for once. */
export function ReadAloudButton({ itemId, text }: { itemId: string; text: string }) {
  const { t } = useTranslation();
  const { player } = useDevice().audio;
  const { values, files } = useStorage();
  const startJob = useStartJob();
  const play = usePlay();
  const isAudioFree = useAudioGate();
  const spoken = useMemo(() => spokenText(text), [text]);
  const credits = readAloudCost(spoken);
  const job = useLocalQuery(['reading', itemId, text], (sql) => readingOf(sql, itemId, text));
  const trackId = readingTrackId(job?.id ?? '');
  const playing = useIsPlaying(trackId);

  // The track starts empty. The audio bar feeds it, so that it goes on when this screen has gone.
  function listen(jobId: string) {
    const title = firstCharacters(spoken, TITLE_CHARACTERS).replace(/\n.*/s, '');
    return play({ id: readingTrackId(jobId), title, paths: [], growing: true });
  }

  async function buy() {
    if (!isAudioFree()) return;
    const input = { text, voice: values.get(VOICE) };
    const started = await startJob({ tool: 'tts', input, itemId, screen: null }, credits);
    if (!started) return;
    await listen(started.id);
    for (const superseded of job ? partsOf(job) : []) files.remove(superseded);
  }

  if (credits === 0) return null;
  const isPaidFor = job && (job.result === null || job.result.status === 'succeeded');
  if (!isPaidFor) {
    return (
      <SpendIconButton
        icon={Volume2}
        label={t('tools.tts')}
        credits={credits}
        disabled={job === undefined}
        onPress={buy}
      />
    );
  }
  return playing ? (
    <IconButton
      icon={Pause}
      color="accent"
      label={t('reading.pause')}
      onPress={() => player.pause(trackId)}
    />
  ) : (
    <IconButton
      icon={Volume2}
      color="accent"
      label={t('common.priced', { action: t('tools.tts'), price: t('common.free') })}
      onPress={() => listen(job.id)}
    />
  );
}
