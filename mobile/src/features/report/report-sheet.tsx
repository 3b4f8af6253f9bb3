import { LIMITS, ReportReason } from '@multitool/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useJobTracker } from '../../jobs/tracker.ts';
import { useReportStatus } from '../../results/report-button.tsx';
import { discardDraft, draft, useDraft } from '../../storage/drafts.ts';
import { useStorage } from '../../storage/storage.ts';
import { Button } from '../../ui/button.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { TextField, typedLength } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import { fileReport } from './file-report.ts';

const BLANK: { reason: ReportReason | null; comment: string } = { reason: null, comment: '' };

export function ReportSheet() {
  const { t } = useTranslation();
  const storage = useStorage();
  const tracker = useJobTracker();
  const { jobId, itemId } = useLocalSearchParams<{ jobId: string; itemId: string }>();
  const status = useReportStatus(jobId);
  const kept = draft(`${itemId}/report-${jobId}`, BLANK);
  const [{ reason, comment }, update] = useDraft(kept);

  async function submit() {
    if (!reason) return;
    await fileReport(storage, { jobId, itemId, reason, comment });
    void tracker.sendOutbox();
    await discardDraft(storage, kept);
  }

  if (status) {
    return (
      <Sheet title={t('report.thanks')}>
        <Notice tone="info" title={t(`report.${status}`)} />
        <Button label={t('common.done')} onPress={() => router.back()} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('report.title')}>
      <View role="radiogroup" aria-label={t('report.reason')} style={styles.reasons}>
        {ReportReason.options.map((option) => (
          <Chip
            key={option}
            role="radio"
            aria-checked={option === reason}
            highlighted={option === reason}
            label={t(`report.reasons.${option}`)}
            onPress={() => update({ reason: option })}
          />
        ))}
      </View>
      <TextField
        label={t('report.comment')}
        value={comment}
        onChangeText={(text) => update({ comment: text })}
        maxCharacters={LIMITS.reportCommentCharacters}
      />
      <Text variant="caption" color="muted">
        {t('report.copyIsSent')}
      </Text>
      <Button
        label={t('report.submit')}
        disabled={!reason || typedLength(comment) > LIMITS.reportCommentCharacters}
        onPress={submit}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
