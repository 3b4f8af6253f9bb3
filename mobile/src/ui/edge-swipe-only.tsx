import { Stack } from 'expo-router';

/** For a screen with something to drag sideways, which iOS would take for a swipe back. */
export function EdgeSwipeOnly() {
  return <Stack.Screen options={{ fullScreenGestureEnabled: false }} />;
}
