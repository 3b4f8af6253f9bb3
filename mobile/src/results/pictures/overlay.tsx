import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Glyph } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { radius, space } from '../../ui/theme.ts';
import { Touchable, type TouchableProps } from '../../ui/touchable.tsx';

/** What lies over a picture is white on a dark shade in both themes. */
export const OVERLAY = { ink: '#FFFFFF', shade: 'rgba(0, 0, 0, 0.6)', ground: '#000000' };

/** The dark area that a picture or the camera is centred in. */
export const STAGE_STYLE: ViewStyle = {
  flex: 1,
  alignItems: 'center',
  justifyContent: 'center',
  overflow: 'hidden',
  backgroundColor: OVERLAY.ground,
};

type OverlayButtonProps = TouchableProps & { icon: Glyph; label: string; large?: boolean };

export function OverlayButton({
  icon: Drawing,
  label,
  large,
  style,
  ...props
}: OverlayButtonProps) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.target, style]}>
      <View aria-hidden style={[styles.disc, large && styles.large]}>
        <Drawing color={OVERLAY.ink} size={large ? 24 : 20} />
      </View>
    </Touchable>
  );
}

export function OverlayLabel({ text }: { text: string }) {
  return (
    <View style={styles.label}>
      <Text variant="label" centered style={styles.ink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  disc: { padding: 6, borderRadius: radius.pill, backgroundColor: OVERLAY.shade },
  large: { padding: space.md },
  label: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: OVERLAY.shade,
  },
  ink: { color: OVERLAY.ink },
});
