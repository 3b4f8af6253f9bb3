import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';

/** Work that comes before any job, and costs nothing. */
export function Waiting({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="strong" aria-live="polite" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
