import { COSTS, voiceSamples, type Segment } from '@multitool/contract';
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
        title={t('transcribe.short.title', { time: format.duration((fromMinute + minutes) * 60) })}
        detail={t('transcribe.short.detail', { price })}
      >
        <Button
          small
          kind="soft"
          label={t('credits.topUp')}
          onPress={() => router.push(topUpRoute(priceOf(minutes + uncovered)))}
        />
      </Notice>
    );
  }
  if (fromMinute === 0) {
    return (
      <EmptyState
        {...TOOL_LOOK.transcribe}
        title={t('transcribe.saved.title')}
        detail={t('transcribe.saved.detail')}
      />
    );
  }
  const time = format.duration(fromMinute * 60);
  return <Notice tone="info" title={t('transcribe.endsAt', { time })} />;
}

interface OfferButtonProps {
  item: RecordingItem;
  path: string;
  /** What has been transcribed so far, whose speakers keep their numbers. */
  lines: Segment[];
  offer: Offer;
  isRetry: boolean;
}

export function OfferButton({ item, path, lines, offer, isRetry }: OfferButtonProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const startJob = useStartJob();
  const { fromMinute, minutes, uncovered } = offer;
  const credits = priceOf(minutes);

  function label() {
    const time = format.duration((fromMinute + minutes) * 60);
    if (uncovered > 0) return t('transcribe.startUpTo', { time });
    if (isRetry) return t('common.retry');
    return fromMinute > 0 ? t('transcribe.startRest') : t('transcribe.start');
  }

  function start() {
    const input = { path, fromMinute, minutes, voices: voiceSamples(lines) };
    return startJob(
      { tool: 'transcribe', input, itemId: item.id, screen: itemRoute(item) },
      credits,
    );
  }

  return <SpendButton label={label()} credits={credits} onPress={start} />;
}
