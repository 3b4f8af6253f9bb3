import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Text } from './text.tsx';
import { radius, space, useTheme } from './theme.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: Glyph;
  highlighted: boolean;
  /** Leaves the label to screen readers, where there is no room for it. */
  iconOnly?: boolean;
}

/** A small pill, inside a target of full size. */
export function Chip({ label, icon, highlighted, iconOnly, ...props }: ChipProps) {
  const { colors } = useTheme();
  const ink = highlighted ? 'accent' : 'muted';
  const paint = highlighted
    ? { backgroundColor: colors.accentSoft, borderColor: colors.accentSoft }
    : { backgroundColor: colors.card, borderColor: colors.line };
  return (
    <Touchable aria-label={label} {...props} style={styles.target}>
      <View style={[styles.chip, paint]}>
        {icon && <Icon glyph={icon} color={ink} size={16} />}
        {!iconOnly && (
          <Text variant="label" color={ink}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
