import { StyleSheet, View } from 'react-native';
import { IconTile, type Hue } from './icon-tile.tsx';
import type { Glyph } from './icon.tsx';
import { Text } from './text.tsx';
import { space } from './theme.ts';

interface EmptyStateProps {
  icon: Glyph;
  hue: Hue;
  title: string;
  detail: string;
}

export function EmptyState({ icon, hue, title, detail }: EmptyStateProps) {
  return (
    <View style={styles.empty}>
      <IconTile icon={icon} hue={hue} size={56} />
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      <Text color="muted" centered>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.sm, padding: space.lg },
});
