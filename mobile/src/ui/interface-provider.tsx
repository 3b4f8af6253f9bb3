import type { Direction } from '@multitool/contract';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DirectionContext } from './direction.ts';
import { ToastProvider } from './toast.tsx';
import { ReportErrorContext } from './use-attempt.ts';

interface InterfaceProviderProps {
  direction: Direction;
  reportError: (error: unknown) => void;
  children: ReactNode;
}

/** What the shared components need around them. The splash screen stays until this is drawn. */
export function InterfaceProvider({ direction, reportError, children }: InterfaceProviderProps) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DirectionContext value={direction}>
            <ReportErrorContext value={reportError}>
              <ToastProvider>{children}</ToastProvider>
            </ReportErrorContext>
          </DirectionContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
