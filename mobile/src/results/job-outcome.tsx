import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../i18n/format.ts';
import type { Failure, JobResult } from '../jobs/local-job.ts';
import { Notice } from '../ui/notice.tsx';
import { Text } from '../ui/text.tsx';

/** Gives a function that puts a failure's cause in plain words. */
export function useFailureText(): (failure: Failure) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (failure) => {
    if (failure.flaw) return t(`failure.${failure.flaw}`);
    if (failure.format) return t('failure.format', { name: failure.format });
    if (failure.code === 'daily_limit' && failure.retryAt) {
      return t('failure.limitUntil', { time: format.dateAndTime(failure.retryAt) });
    }
    const { code } = failure;
    const isOurFault = code === 'unauthorized' || code === 'not_found';
    return t(`failure.${isOurFault ? 'failed' : code}`);
  };
}

function useChargeText({ costCredits, refundedCredits }: JobResult): string {
  const { t } = useTranslation();
  if (refundedCredits > 0) return t('job.refunded', { count: refundedCredits });
  return costCredits > 0 ? t('common.credits', { count: costCredits }) : t('job.notCharged');
}

/** What a result cost, at the end of its line. */
export function Charge({ result }: { result: JobResult }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="muted" style={styles.charge}>
      {t('common.credits', { count: result.costCredits - result.refundedCredits })}
    </Text>
  );
}

/**
 * Says how a job fell short, and what became of its credits. Nothing for a job that succeeded whole.
 * `children` are buttons for what to do next.
 */
export function JobOutcome({ result, children }: { result: JobResult; children?: ReactNode }) {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const charge = useChargeText(result);
  const { status, failure, output, cutOff } = result;
  if (status === 'succeeded') return cutOff && <Notice tone="info" title={t('job.cutOff')} />;

  const detail = output === null ? charge : t('job.incomplete', { charge });
  return (
    <Notice
      tone={failure ? 'error' : 'info'}
      title={failure ? failureText(failure) : t('job.stopped')}
      // The phone never heard what an expired job cost.
      detail={failure?.code === 'expired' ? undefined : detail}
    >
      {children}
    </Notice>
  );
}

const styles = StyleSheet.create({ charge: { marginStart: 'auto' } });
