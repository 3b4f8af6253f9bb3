import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { useSpendControl } from '../../account/spend-button.tsx';
import type { LocalJob } from '../../jobs/local-job.ts';
import { useJobTracker } from '../../jobs/tracker.ts';
import { Button } from '../../ui/button.tsx';
import type { Action } from '../../ui/touchable.tsx';

export function SendButton(props: { credits: number; disabled: boolean; onPress: Action }) {
  const { t } = useTranslation();
  const control = useSpendControl({ ...props, label: t('chat.send') });
  return (
    <Button
      {...control}
      small
      icon={ArrowUp}
      label={t('common.credits', { count: props.credits })}
    />
  );
}

export function StopButton({ job }: { job: LocalJob }) {
  const { t } = useTranslation();
  const tracker = useJobTracker();
  return (
    <Button
      small
      kind="soft"
      icon={Square}
      label={t('common.stop')}
      busy={job.cancelRequested === 1}
      onPress={() => tracker.cancel(job.id)}
    />
  );
}
