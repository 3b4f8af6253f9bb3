import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { requiredContext } from './required-context.ts';
import { Text } from './text.tsx';
import { radius, space, useTheme } from './theme.ts';

const VISIBLE_MS = 3000;
const HEADER_HEIGHT = 60;

const [ToastContext, useToast] = requiredContext<(message: string) => void>('A toast');

/** Gives a function that shows a short confirmation, and reads it to a screen reader. */
export { useToast };

export function ToastProvider({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;
  const [message, setMessage] = useState('');

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => setMessage(''), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== '' && (
        <Animated.View
          entering={FadeInUp}
          exiting={FadeOut}
          style={[styles.toast, { top, backgroundColor: colors.text }]}
        >
          <Text variant="label" color="background" centered>
            {message}
          </Text>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
});
