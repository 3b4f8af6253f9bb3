import { COSTS } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../account/use-account.ts';
import { Button } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import type { Action } from '../../ui/touchable.tsx';
import { PermissionNotice } from '../permission.tsx';

interface MeteredButtonProps {
  action: string;
  small?: boolean;
  onPress: Action;
}

/** A button that sets the meter running, so its price is a rate. */
export function MeteredButton({ action, ...props }: MeteredButtonProps) {
  const { t } = useTranslation();
  const price = t('call.rate', { credits: t('common.credits', { count: COSTS.livePerMinute }) });
  const offline = useConnection() !== 'online';
  return <Button {...props} label={t('common.priced', { action, price })} disabled={offline} />;
}

interface StartFooterProps {
  again: boolean;
  microphoneDenied: boolean;
  onStart: Action;
}

export function StartFooter({ again, microphoneDenied, onStart }: StartFooterProps) {
  const { t } = useTranslation();
  return (
    <>
      {microphoneDenied && <PermissionNotice permission="microphone" />}
      {!again && !microphoneDenied && (
        <Text variant="caption" color="muted" centered>
          {t('call.terms')}
        </Text>
      )}
      <MeteredButton action={t(again ? 'call.startAgain' : 'call.start')} onPress={onStart} />
    </>
  );
}
