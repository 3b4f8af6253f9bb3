import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { useTheme } from './theme.ts';

export type Hue = 'accent' | 'create' | 'write' | 'speak';

/** An icon on a rounded square of its own hue. */
export function IconTile({ icon, hue, size = 44 }: { icon: Glyph; hue: Hue; size?: number }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[`${hue}Soft`] }]}>
      <Icon glyph={icon} color={hue} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
