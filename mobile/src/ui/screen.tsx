import { Stack } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './text.tsx';
import { space, TOUCH_TARGET } from './theme.ts';

export interface ScreenProps {
  title: string;
  headerEnd?: ReactNode;
  /** The main action, which stays under the thumb and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A screen of the stack, under its native header. */
export function Screen({ title, headerEnd, footer, children }: ScreenProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottom}
      style={styles.fill}
    >
      <Stack.Screen options={{ title, headerRight: headerEnd ? () => headerEnd : undefined }} />
      <View style={[styles.fill, { marginBottom: bottom }]}>
        <View style={styles.fill}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A screen of the tab bar, under a large title. */
export function TabScreen({ title, headerEnd, children }: Omit<ScreenProps, 'footer'>) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { paddingTop: top }]}>
      <View style={styles.largeHeader}>
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.3} style={styles.fill}>
          {title}
        </Text>
        {headerEnd}
      </View>
      {children}
    </View>
  );
}

/** A screen's scrolling column, with the edges and gaps that all screens share. */
export function ScrollColumn(props: ComponentProps<typeof ScrollView>) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.column}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  largeHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    marginTop: space.md,
    paddingHorizontal: space.lg,
  },
  column: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.sm },
});
