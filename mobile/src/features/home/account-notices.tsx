import { useTranslation } from 'react-i18next';
import { RESTORE_SUGGESTED } from '../../account/account.ts';
import { RestoreButton } from '../../account/restore-button.tsx';
import { useAccount } from '../../account/use-account.ts';
import { useDevice } from '../../device/device.ts';
import { useKept } from '../../storage/use-kept.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';

/** What the user has to do to keep their plan. */
export function AccountNotices() {
  const { t } = useTranslation();
  const { store } = useDevice();
  const account = useAccount();
  const [restoreSuggested, setRestoreSuggested] = useKept(RESTORE_SUGGESTED);

  if (account?.entitlement.status === 'grace') {
    return (
      <Notice tone="warning" title={t('billing.grace.title')} detail={t('billing.grace.detail')}>
        <Button small label={t('billing.manage')} onPress={store.manageSubscription} />
      </Notice>
    );
  }
  if (!restoreSuggested) return null;
  return (
    <Notice tone="info" title={t('billing.lostPlan.title')} detail={t('billing.lostPlan.detail')}>
      <RestoreButton />
      <Button
        small
        kind="plain"
        label={t('common.notNow')}
        onPress={() => setRestoreSuggested(false)}
      />
    </Notice>
  );
}
