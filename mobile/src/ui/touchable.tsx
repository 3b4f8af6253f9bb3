import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from './theme.ts';
import { useAttempt } from './use-attempt.ts';

/** What a control does. It may be async, and the user is told if it fails. */
export type Action = () => unknown;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: Action;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and visibly pressed. */
export function Touchable({ onPress, style, disabled, ...props }: TouchableProps) {
  const attempt = useAttempt();
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={() => attempt(onPress)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
