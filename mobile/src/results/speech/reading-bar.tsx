import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { isWaiting, type Track } from '../../device/audio/player.ts';
import { useDevice } from '../../device/device.ts';
import { getJob } from '../../jobs/job-rows.ts';
import { useProgress } from '../../jobs/use-job.ts';
import { useLocalQuery } from '../../storage/use-local-query.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { ContentText } from '../../ui/text.tsx';
import { space, useTheme } from '../../ui/theme.ts';
import { partsOf } from './reading.ts';
import { useIsPlaying, usePlayback } from './use-audio.ts';

/** Hands the player each part of a reading as it arrives, and stops it if its item is deleted. */
function useFeeding(trackId: string, jobId: string): void {
  const { player } = useDevice().audio;
  const job = useLocalQuery(['job', jobId], (sql) => getJob<'tts'>(sql, jobId));
  const arrived = useProgress(jobId, 'parts');

  useEffect(() => {
    if (job === null) player.stop(trackId);
    else if (job?.result) player.extend(trackId, { paths: partsOf(job), growing: false });
    else if (arrived.length > 0) player.extend(trackId, { paths: arrived, growing: true });
  }, [player, trackId, job, arrived]);
}

/** Stopping ends only the sound. The job goes on, so that what was paid for is there to replay. */
export function ReadingBar({ track, jobId }: { track: Track; jobId: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { player } = useDevice().audio;
  const playing = useIsPlaying(track.id);
  const waiting = usePlayback(isWaiting);
  const heldUpBy = useProgress(jobId, 'waitingFor');
  const delay = heldUpBy ? t(`job.waitingFor.${heldUpBy}`) : t('reading.preparing');
  useFeeding(track.id, jobId);

  return (
    <View style={styles.bar}>
      {waiting ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon glyph={Volume2} color="accent" size={20} />
      )}
      <ContentText variant="label" numberOfLines={1} style={styles.title}>
        {waiting ? delay : track.title}
      </ContentText>
      <IconButton
        color="text"
        icon={playing ? Pause : Play}
        label={playing ? t('audio.pause') : t('audio.resume')}
        onPress={playing ? () => player.pause(track.id) : () => player.play(track)}
      />
      <IconButton
        color="text"
        icon={X}
        label={t('reading.stop')}
        onPress={() => player.stop(track.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingStart: space.lg, paddingEnd: space.xs },
  title: { flex: 1, marginHorizontal: space.md },
});
