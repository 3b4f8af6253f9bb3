import { DarkTheme, DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useAccountUpdates } from '../../account/use-account.ts';
import { useStoreConnection } from '../../account/use-store-connection.ts';
import { useJobEndSignals, useJobTracking } from '../../jobs/use-job-tracking.ts';
import { useCallSettling } from '../../live/use-call-settling.ts';
import { WithAudioBar } from '../../results/speech/audio-bar.tsx';
import { useDirection } from '../../ui/direction.ts';
import { typography, useTheme } from '../../ui/theme.ts';

const PAGE = {
  // A screen that is still loading would show its route's name.
  title: '',
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerBackButtonDisplayMode: 'minimal',
  headerTitleStyle: { fontSize: typography.heading.fontSize, fontWeight: '600' },
} as const;

const SHEET = {
  presentation: 'formSheet',
  headerShown: false,
  sheetAllowedDetents: 'fitToContents',
  sheetCornerRadius: 24,
} as const;

export function AppStack() {
  useAccountUpdates();
  useStoreConnection();
  useJobTracking();
  useJobEndSignals();
  useCallSettling();
  const { dark, colors } = useTheme();
  const base = dark ? DarkTheme : DefaultTheme;
  const { background, text, line } = colors;
  const theme = {
    ...base,
    colors: { ...base.colors, background, card: background, text, primary: text, border: line },
  };

  return (
    <LocaleProvider direction={useDirection()}>
      <ThemeProvider value={theme}>
        <StatusBar style="auto" />
        <WithAudioBar>
          <Stack screenOptions={({ route }) => (route.name.startsWith('sheets/') ? SHEET : PAGE)}>
            <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
            <Stack.Screen
              name="paywall"
              options={{ presentation: 'modal', headerBackVisible: false }}
            />
          </Stack>
        </WithAudioBar>
      </ThemeProvider>
    </LocaleProvider>
  );
}
