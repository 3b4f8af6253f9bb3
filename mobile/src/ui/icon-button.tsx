import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Text } from './text.tsx';
import { space, type ColorName } from './theme.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

export interface IconButtonProps extends TouchableProps {
  icon: Glyph;
  label: string;
  color?: ColorName;
  mirrors?: boolean;
  /** Shows the label under the icon. Otherwise only a screen reader gets it. */
  captioned?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  mirrors,
  captioned,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, captioned && styles.captioned, style]}
    >
      <Icon
        glyph={icon}
        color={color ?? (captioned ? 'text' : 'muted')}
        mirrors={mirrors}
        size={captioned ? 22 : 20}
      />
      {captioned && (
        <Text variant="caption" centered>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  captioned: { flexGrow: 1, gap: space.xs, padding: space.xs },
});
