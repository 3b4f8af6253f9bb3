import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../i18n/format.ts';
import { Button } from '../ui/button.tsx';
import { Icon, type Glyph } from '../ui/icon.tsx';
import { Text } from '../ui/text.tsx';
import { space } from '../ui/theme.ts';
import { Touchable, type Action } from '../ui/touchable.tsx';
import { useConnection } from './use-account.ts';

interface SpendProps {
  label: string;
  credits: number;
  disabled?: boolean;
  onPress: Action;
}

/** What every control that spends shares: its price in its name, and no use offline. */
export function useSpendControl({ label, credits, disabled, onPress }: SpendProps) {
  const { t } = useTranslation();
  const offline = useConnection() !== 'online';
  const price = credits === 0 ? t('common.free') : t('common.credits', { count: credits });
  return {
    'aria-label': t('common.priced', { action: label, price }),
    disabled: offline || disabled,
    onPress,
  };
}

/** A screen's main action. */
export function SpendButton({ small, ...props }: SpendProps & { small?: boolean }) {
  const control = useSpendControl(props);
  return <Button {...control} small={small} label={control['aria-label']} />;
}

/** An action among a result's icons, with its price beside it. */
export function SpendIconButton({ icon, ...props }: SpendProps & { icon: Glyph }) {
  const format = useFormat();
  return (
    <Touchable {...useSpendControl(props)} style={styles.iconButton}>
      <Icon glyph={icon} color="muted" size={20} />
      <Icon glyph={Zap} color="accent" size={12} />
      <Text variant="label" color="accent">
        {format.number(props.credits)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  iconButton: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: space.sm },
});
