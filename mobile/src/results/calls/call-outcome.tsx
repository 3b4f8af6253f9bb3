import { totalCredits } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/use-account.ts';
import { useFormat } from '../../i18n/format.ts';
import type { CallRecord, Ending } from '../../live/call-record.ts';
import { Notice } from '../../ui/notice.tsx';
import { useFailureText } from '../job-outcome.tsx';
import { TopUpButton } from './call-notices.tsx';

/** Why a call ended, in plain words. One that the app was killed in may have no reason yet. */
export function useEndingText(ending: Ending | null) {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const { reason = 'hung_up', retryAt } = ending ?? {};
  switch (reason) {
    case 'hung_up':
      return { tone: 'info', title: t('call.status.ended') } as const;
    case 'silence':
    case 'disconnected':
    case 'not_enough_credits':
    case 'no_microphone':
      return { tone: 'warning', title: t(`call.ended.${reason}`) } as const;
    default:
      return { tone: 'error', title: failureText({ code: reason, retryAt }) } as const;
  }
}

function useChargeText({ seconds, costCredits, refundedCredits }: CallRecord): string {
  const { t } = useTranslation();
  const time = useFormat().duration(seconds);
  const credits = t('common.credits', { count: costCredits - refundedCredits });
  const refund = t('job.refunded', { count: refundedCredits });
  if (costCredits === 0) return t('job.notCharged');
  if (refundedCredits === costCredits) return refund;
  if (refundedCredits > 0) return t('call.summaryWithRefund', { time, credits, refund });
  return t('call.summary', { time, credits });
}

/** Why a call ended, how long it was and what it cost. */
export function CallOutcome({ record }: { record: CallRecord }) {
  const account = useAccount();
  const isStillShort =
    record.ending?.reason === 'not_enough_credits' &&
    account &&
    totalCredits(account.balance) === 0;
  return (
    <Notice {...useEndingText(record.ending)} detail={useChargeText(record)}>
      {isStillShort && <TopUpButton />}
    </Notice>
  );
}
