import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/chip.tsx';
import { Text } from '../../ui/text.tsx';
import { space, TOUCH_TARGET } from '../../ui/theme.ts';

interface FactsLineProps {
  facts: string[];
  onStartNew?: () => void;
  children?: ReactNode;
}

/** What a result is, in a few words, with the way back to its tool's form. */
export function FactsLine({ facts, onStartNew, children }: FactsLineProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <Text variant="caption" color="muted" style={styles.facts}>
        {facts.join(' · ')}
      </Text>
      {children}
      {onStartNew && (
        <Chip highlighted={false} icon={Plus} label={t('writing.startNew')} onPress={onStartNew} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    marginBottom: -space.sm,
  },
  facts: { flex: 1 },
});
