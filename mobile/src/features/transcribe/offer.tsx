import { COSTS } from '@multitool/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SpendButton } from '../../account/spend-button.tsx';
import { topUpRoute } from '../../account/use-spend-gate.ts';
import { useFormat } from '../../i18n/format.ts';
import { useStartJob } from '../../jobs/use-start-job.ts';
import { itemRoute } from '../../results/routes.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Notice } from '../../ui/notice.tsx';
import { TOOL_LOOK } from '../../ui/tool-look.ts';
import type { RecordingItem } from './new-recording.ts';
import type { Offer } from './use-offer.ts';

const priceOf = (minutes: number) => minutes * COSTS.transcribePerMinute;

/** Says how far the transcript has got, and how far the balance would take it. */
export function OfferNotice({ offer: { fromMinute, minutes, uncovered } }: { offer: Offer }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (uncovered > 0) {
    const price = t('common.credits', { count: priceOf(uncovered) });
    return (
      <Notice
        tone="warning"
        title={t('transcript.short.title', { time: format.duration((fromMinute + minutes) * 60) })}
        detail={t('transcript.short.detail', { price })}
      >
        <Button
          small
          kind="soft"
          label={t('transcript.topUp')}
          onPress={() => router.push(topUpRoute(priceOf(minutes + uncovered)))}
        />
      </Notice>
    );
  }
  if (fromMinute === 0) {
    return (
      <EmptyState
        {...TOOL_LOOK.transcribe}
        title={t('transcript.saved.title')}
        detail={t('transcript.saved.detail')}
      />
    );
  }
  const time = format.duration(fromMinute * 60);
  return <Notice tone="info" title={t('transcript.endsAt', { time })} />;
}

interface OfferButtonProps {
  item: RecordingItem;
  path: string;
  offer: Offer;
  isRetry: boolean;
}

export function OfferButton({ item, path, offer, isRetry }: OfferButtonProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const startJob = useStartJob();
  const { fromMinute, minutes, uncovered } = offer;
  const credits = priceOf(minutes);

  function label() {
    const time = format.duration((fromMinute + minutes) * 60);
    if (uncovered > 0) return t('transcript.startUpTo', { time });
    if (isRetry) return t('common.retry');
    return fromMinute > 0 ? t('transcript.startRest') : t('transcript.start');
  }

  function start() {
    const input = { path, fromMinute, minutes };
    return startJob(
      { tool: 'transcribe', input, itemId: item.id, screen: itemRoute(item) },
      credits,
    );
  }

  return <SpendButton label={label()} credits={credits} onPress={start} />;
}
