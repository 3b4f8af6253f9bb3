import { StyleSheet } from 'react-native';
import { IconButton, type IconButtonProps } from '../../ui/icon-button.tsx';
import { radius, useTheme } from '../../ui/theme.ts';

/** The filled button of a player or a recorder. */
export function RoundButton(props: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>) {
  const { colors } = useTheme();
  return (
    <IconButton
      {...props}
      color="onAccent"
      style={[styles.round, { backgroundColor: colors.accent }]}
    />
  );
}

const styles = StyleSheet.create({ round: { width: 48, height: 48, borderRadius: radius.pill } });
