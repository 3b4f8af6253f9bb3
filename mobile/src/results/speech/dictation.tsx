import { COSTS, startedMinutes } from '@multitool/contract';
import { useKeepAwake } from 'expo-keep-awake';
import Mic from 'lucide-react-native/icons/mic';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SpendButton, SpendIconButton } from '../../account/spend-button.tsx';
import { useConnection } from '../../account/use-account.ts';
import { useFormat } from '../../i18n/format.ts';
import type { Said } from '../../jobs/tools/dictation-draft.ts';
import { useJobTracker } from '../../jobs/tracker.ts';
import { Button } from '../../ui/button.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import { JobOutcome } from '../job-outcome.tsx';
import { StageLine } from '../job-progress.tsx';
import { PermissionNotice } from '../permission.tsx';
import { LevelMeter } from './level-meter.tsx';
import { TakeTime } from './take-time.tsx';
import { MAX_MINUTES } from './takes.ts';
import { useTake } from './use-audio.ts';
import type { Dictation } from './use-dictation.ts';

interface DictationProps {
  dictation: Dictation;
}

export function DictationButton({ dictation }: DictationProps) {
  const { t } = useTranslation();
  return (
    <SpendIconButton
      icon={Mic}
      label={t('dictation.start')}
      credits={COSTS.transcribePerMinute}
      disabled={dictation.listening || dictation.said !== null}
      onPress={dictation.start}
    />
  );
}

/** What is happening to a dictation, from its first word until its text is handed over. */
export function DictationPanel({ dictation }: DictationProps) {
  const { t } = useTranslation();
  const tracker = useJobTracker();
  const { denied, listening, said, job } = dictation;
  if (denied) return <PermissionNotice permission="microphone" />;
  if (listening) return <Listening dictation={dictation} />;
  if (!said || job === undefined || job?.result?.output) return null;
  if (!job || job.result) return <Unsent dictation={dictation} said={said} />;
  return (
    <View style={styles.row}>
      <IconButton icon={X} label={t('common.cancel')} onPress={() => tracker.cancel(job.id)} />
      <View style={styles.middle}>
        <StageLine job={job} />
      </View>
    </View>
  );
}

function Listening({ dictation }: DictationProps) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation();
  const online = useConnection() === 'online';
  const minutes = useTake((take) => startedMinutes(take?.seconds ?? 0));
  return (
    <View style={styles.row}>
      <IconButton icon={X} label={t('dictation.discard')} onPress={dictation.discard} />
      <View accessible aria-label={t('dictation.listening')} style={styles.middle}>
        <LevelMeter bars={18} height={28} />
      </View>
      <TakeTime variant="caption" color="muted" />
      {online ? (
        <SpendButton
          small
          label={t('common.done')}
          credits={minutes * COSTS.transcribePerMinute}
          onPress={() => dictation.send(minutes)}
        />
      ) : (
        <Button small label={t('common.stop')} onPress={dictation.stop} />
      )}
    </View>
  );
}

function Unsent({ dictation, said: { seconds } }: DictationProps & { said: Said }) {
  const { t } = useTranslation();
  const format = useFormat();
  const result = dictation.job?.result;
  const minutes = seconds === null ? MAX_MINUTES.dictation : startedMinutes(seconds);
  return (
    <>
      {result?.failure && <JobOutcome result={result} />}
      <View style={styles.row}>
        <IconButton icon={X} label={t('dictation.discard')} onPress={dictation.discard} />
        <View style={styles.middle}>
          <Text variant="label">{t('dictation.kept')}</Text>
          {seconds !== null && (
            <Text variant="caption" color="muted">
              {format.duration(Math.round(seconds))}
            </Text>
          )}
        </View>
        <SpendButton
          small
          label={result?.failure ? t('common.retry') : t('dictation.insert')}
          credits={minutes * COSTS.transcribePerMinute}
          onPress={() => dictation.send(minutes)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingVertical: space.xs,
  },
  middle: { flex: 1, minWidth: 72, paddingEnd: space.xs },
});
