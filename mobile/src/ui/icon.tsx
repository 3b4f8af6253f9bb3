import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useDirection } from './direction.ts';
import { useTheme, type ColorName } from './theme.ts';

/** Import each from `lucide-react-native/icons/<name>`: the package's index bundles them all. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
  /** For arrows, which point the other way in a right-to-left layout. */
  mirrors?: boolean;
}

export function Icon({ glyph: Drawing, color = 'text', size = 22, mirrors }: IconProps) {
  const { colors } = useTheme();
  const direction = useDirection();
  return (
    <View aria-hidden style={mirrors && direction === 'rtl' && styles.mirrored}>
      <Drawing color={colors[color]} size={size} strokeWidth={1.9} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
