import { StyleSheet, View } from 'react-native';
import type { Hue } from './icon-tile.tsx';
import { Text } from './text.tsx';
import { radius, space, useTheme } from './theme.ts';

export function Badge({ label, hue }: { label: string; hue: Hue }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${hue}Soft`] }]}>
      <Text variant="label" color={hue}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
});
