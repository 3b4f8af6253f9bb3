import { COSTS } from '@multitool/contract';
import { randomUUID } from 'expo-crypto';
import { useFocusEffect, useIsFocused, useNavigation } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useSpendGate } from '../../account/use-spend-gate.ts';
import { useDevice } from '../../device/device.ts';
import { jobsOfItem } from '../../jobs/job-rows.ts';
import { DICTATION } from '../../jobs/tools/dictation-draft.ts';
import { wordsOf } from '../../jobs/tools/transcript.ts';
import { useMarkSeen } from '../../jobs/use-job.ts';
import { useStartJob } from '../../jobs/use-start-job.ts';
import { discardDraft, useDraft } from '../../storage/drafts.ts';
import { useStorage } from '../../storage/storage.ts';
import { useLocalQuery } from '../../storage/use-local-query.ts';
import { useAttempt } from '../../ui/use-attempt.ts';
import { usePermission } from '../permission.tsx';
import { startTake } from './takes.ts';
import { useAudioGate, useTake } from './use-audio.ts';

/** Home links here if the text arrives after the user has left the chat. */
const SCREEN = '/chat?begin=typing';

interface DictationOptions {
  onText: (text: string) => void;
  autoStart?: boolean;
}

export type Dictation = ReturnType<typeof useDictation>;

export function useDictation({ onText, autoStart }: DictationOptions) {
  const device = useDevice();
  const storage = useStorage();
  const { recorder } = device.audio;
  const microphone = usePermission('microphone');
  const passGate = useSpendGate();
  const startJob = useStartJob();
  const isAudioFree = useAudioGate();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const listening = useTake((take) => take?.use === 'dictation');
  const [{ said }] = useDraft(DICTATION);
  const job = useLocalQuery(['dictation', said?.id], async (sql) =>
    said ? ((await jobsOfItem(sql, said.id, ['transcribe'])).at(-1) ?? null) : null,
  );
  const saving = useRef<Promise<void>>(undefined);

  async function start() {
    if (!isAudioFree()) return;
    Keyboard.dismiss();
    if (!(await passGate(COSTS.transcribePerMinute)) || !(await microphone.request())) return;
    const take = await startTake(device, storage, { id: randomUUID(), use: 'dictation' });
    if (take) saving.current = take.saved;
    if (!navigation.isFocused()) await discard();
  }

  const stop = useCallback(async () => {
    if (recorder.getState()?.use === 'dictation') await recorder.stop();
    await saving.current;
  }, [recorder]);

  async function send(minutes: number) {
    await stop();
    const sound = storage.values.get(DICTATION).said;
    if (!sound) return;
    const input = { path: sound.path, fromMinute: 0, minutes, voices: [] };
    const credits = minutes * COSTS.transcribePerMinute;
    await startJob({ tool: 'transcribe', input, itemId: sound.id, screen: SCREEN }, credits);
  }

  async function discard() {
    await stop();
    await discardDraft(storage, DICTATION);
  }

  const begin = useEffectEvent(() => {
    if (!said) attempt(start);
  });
  useEffect(() => {
    if (autoStart) begin();
  }, [autoStart]);

  const transcript = useIsFocused() ? job?.result?.output : null;
  const text = transcript && wordsOf(transcript.segments);
  const deliver = useEffectEvent((words: string) => {
    onText(words);
    attempt(() => discardDraft(storage, DICTATION));
  });
  useEffect(() => {
    if (text) deliver(text);
  }, [text]);
  useMarkSeen(job);

  useFocusEffect(useCallback(() => () => void stop().catch(device.reportError), [stop, device]));

  const denied = microphone.status === 'denied';
  return { listening, denied, said, job, start, stop, send, discard };
}
