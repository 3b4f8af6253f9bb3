import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Text } from './text.tsx';
import { space, useTheme, type ColorName } from './theme.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

type Kind = 'primary' | 'soft' | 'plain' | 'danger';

const KINDS: Record<Kind, { fill?: ColorName; ink: ColorName }> = {
  primary: { fill: 'accent', ink: 'onAccent' },
  soft: { fill: 'accentSoft', ink: 'accent' },
  plain: { ink: 'accent' },
  danger: { fill: 'danger', ink: 'onAccent' },
};

interface ButtonProps extends TouchableProps {
  label: string;
  kind?: Kind;
  icon?: Glyph;
  small?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  small,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, ink } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...props}
      disabled={Boolean(disabled) || busy}
      style={[
        styles.button,
        !small && styles.large,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {busy && <ActivityIndicator color={colors[ink]} />}
      {icon && !busy && <Icon glyph={icon} color={ink} size={18} />}
      <Text variant={small ? 'label' : 'strong'} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: 26,
  },
  large: { minHeight: 52 },
  label: { flexShrink: 1 },
});
