import { router } from 'expo-router';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/format.ts';
import { Chip } from '../ui/chip.tsx';
import { useBalance } from './use-account.ts';

export function BalanceChip() {
  const { t } = useTranslation();
  const format = useFormat();
  const count = useBalance();
  return (
    <Chip
      highlighted
      icon={Zap}
      label={format.number(count)}
      aria-label={t('credits.balance', { credits: t('common.credits', { count }) })}
      onPress={() => router.push('/credits')}
    />
  );
}
