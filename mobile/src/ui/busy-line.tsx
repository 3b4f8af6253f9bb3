import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { space, useTheme } from './theme.ts';

/** Says what the user is waiting for. `children` go at the end of the line. */
export function BusyLine({ label, children }: { label: string; children?: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="strong" aria-live="polite" style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
});
