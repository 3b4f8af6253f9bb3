import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { markEndedJobsSeen, unseenJobs } from '../../jobs/job-rows.ts';
import type { LocalJob } from '../../jobs/local-job.ts';
import { Elapsed, useStageLabel } from '../../results/job-progress.tsx';
import { jobRoute } from '../../results/routes.ts';
import { useStorage } from '../../storage/storage.ts';
import { useLocalQuery } from '../../storage/use-local-query.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { radius, space, useTheme } from '../../ui/theme.ts';
import { TOOL_LOOK } from '../../ui/tool-look.ts';
import { Touchable } from '../../ui/touchable.tsx';

/** What is running, and what has ended since the user last looked. */
export function Activity() {
  const jobs = useLocalQuery(['unseenJobs'], unseenJobs)?.filter(
    (job) => job.result?.status !== 'canceled',
  );
  if (!jobs?.length) return null;
  return (
    <View>
      <ScrollView style={styles.list} contentContainerStyle={styles.rows}>
        {jobs.map(
          (job) =>
            job.screen !== null && <ActivityRow key={job.id} job={job} screen={job.screen} />,
        )}
      </ScrollView>
    </View>
  );
}

function ActivityRow({ job, screen }: { job: LocalJob; screen: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const storage = useStorage();
  const stage = useStageLabel(job);
  const { icon, hue } = TOOL_LOOK[job.tool];
  const name = t(`tools.${job.tool}`);
  const ending = job.result?.failure ? t('job.failed', { name }) : t('job.ready', { name });

  return (
    <View style={[styles.row, { backgroundColor: colors.card, borderColor: colors.line }]}>
      <Touchable onPress={() => router.push(jobRoute(job, screen))} style={styles.link}>
        <Icon glyph={icon} color={hue} size={20} />
        <Text variant="label" style={styles.words}>
          {job.result ? ending : t('job.running', { name, stage })}
        </Text>
        {!job.result && <Elapsed since={job.createdAt} />}
        {!job.result && <ActivityIndicator aria-hidden color={colors.muted} />}
      </Touchable>
      {job.result && (
        <IconButton
          icon={X}
          label={t('common.close')}
          onPress={() => storage.write((sql) => markEndedJobsSeen(sql, job.itemId))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: 148 },
  rows: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  row: { flexDirection: 'row', borderRadius: radius.card, borderWidth: 1 },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
  },
  words: { flex: 1 },
});
