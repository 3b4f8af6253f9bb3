import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { JobResult } from '../../jobs/local-job.ts';
import { useJobTracker } from '../../jobs/tracker.ts';
import { Button } from '../../ui/button.tsx';
import { space, useTheme } from '../../ui/theme.ts';
import { JobOutcome } from '../job-outcome.tsx';
import { itemRoute } from '../routes.ts';
import { ReadingBar } from './reading-bar.tsx';
import { readingJobId } from './reading.ts';
import { RecordingBar } from './recording-bar.tsx';
import { useAudioUpkeep } from './use-audio-upkeep.ts';
import { usePlayback, useRecordingId } from './use-audio.ts';

/** Docks a bar under every screen while a text is being read aloud or a recording is running. */
export function WithAudioBar({ children }: { children: ReactNode }) {
  useAudioUpkeep();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const rows = [useFailedReading(), useReadingBar(), useRecordingBar()].filter(Boolean);
  const paint = { backgroundColor: colors.card, borderColor: colors.line };

  return (
    <View style={styles.fill}>
      <SafeAreaInsetsContext value={rows.length > 0 ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {rows.length > 0 && (
        <View style={[styles.dock, paint, { paddingBottom: insets.bottom }]}>{rows}</View>
      )}
    </View>
  );
}

function useReadingBar(): ReactNode {
  const track = usePlayback((playback) => playback.track);
  const jobId = readingJobId(track);
  return track && jobId !== null && <ReadingBar key={jobId} track={track} jobId={jobId} />;
}

function useRecordingBar(): ReactNode {
  const id = useRecordingId();
  const pathname = usePathname();
  const route = id === null ? pathname : itemRoute({ id, tool: 'transcribe' });
  return route !== pathname && <RecordingBar key="recording" route={route} />;
}

function useFailedReading(): ReactNode {
  const { t } = useTranslation();
  const tracker = useJobTracker();
  const [result, setResult] = useState<JobResult | null>(null);

  useEffect(
    () =>
      tracker.onEnded((job) => {
        if (job.tool === 'tts') setResult(job.result);
      }),
    [tracker],
  );

  return (
    result?.failure && (
      <View key="failure" style={styles.failure}>
        <JobOutcome result={result}>
          <Button small kind="soft" label={t('common.close')} onPress={() => setResult(null)} />
        </JobOutcome>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dock: { borderTopWidth: 1 },
  failure: { padding: space.sm },
});
