import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useDirection, useDirectionOf } from './direction.ts';
import { typography, useTheme, type ColorName } from './theme.ts';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
}

/** The interface's own words. */
export function Text({ variant = 'body', color = 'text', centered, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const writingDirection = useDirection();
  const textAlign = centered ? 'center' : 'auto';
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[typography[variant], { color: colors[color], textAlign, writingDirection }, style]}
    />
  );
}

/** A user's or a model's words, which keep their own direction whatever the interface's is. */
export function ContentText({ style, ...props }: TextProps & { children: string }) {
  const direction = useDirectionOf(props.children);
  return <Text {...props} style={[{ direction, writingDirection: direction }, style]} />;
}
