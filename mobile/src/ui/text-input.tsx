import type { ComponentProps } from 'react';
import { StyleSheet, TextInput as NativeTextInput } from 'react-native';
import { useDirectionOf } from './direction.ts';
import { typography, useTheme } from './theme.ts';

export type TextInputProps = ComponentProps<typeof NativeTextInput> & {
  label: string;
  value: string;
};

/** A bare input, which follows the direction of what is typed into it. */
export function TextInput({ label, style, ...props }: TextInputProps) {
  const { colors } = useTheme();
  const direction = useDirectionOf(props.value);
  return (
    <NativeTextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...props}
      style={[styles.input, { color: colors.text, direction, writingDirection: direction }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typography.body.fontSize, padding: 0, textAlign: 'start' },
});
