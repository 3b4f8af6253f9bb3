import type { LedgerEntry } from '@multitool/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format.ts';
import { Row } from '../../ui/row.tsx';
import { Text } from '../../ui/text.tsx';
import { TOOL_LOOK } from '../../ui/tool-look.ts';

const ICONS = { grant: Zap, pack: PackagePlus, spend: Zap, refund: Undo2, expire: Hourglass };

export function LedgerRow({ entry: { type, tool, amount, at } }: { entry: LedgerEntry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = tool ? t(`tools.${tool}`) : t('credits.title');

  function title(): string {
    if (type === 'spend') return name;
    if (type === 'refund') return t('credits.ledger.refund', { name });
    return t(`credits.ledger.${type === 'pack' && amount < 0 ? 'packReturned' : type}`);
  }

  return (
    <Row
      icon={type === 'spend' && tool ? TOOL_LOOK[tool].icon : ICONS[type]}
      title={title()}
      detail={format.dateAndTime(at)}
    >
      <Text variant="strong" color={amount > 0 ? 'success' : 'text'} style={styles.amount}>
        {(amount > 0 ? '+' : '−') + format.number(Math.abs(amount))}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ amount: { writingDirection: 'ltr' } });
