import { Tabs } from 'expo-router/js-tabs';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type Glyph } from '../../ui/icon.tsx';
import { useTheme } from '../../ui/theme.ts';

// Taller than the default, which clips Hindi and Arabic labels.
const BAR_HEIGHT = 58;

function tab(title: string, glyph: Glyph) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon glyph={glyph} color={focused ? 'accent' : 'muted'} />
    ),
  };
}

export function AppTabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: { fontSize: 12, lineHeight: 18 },
        tabBarStyle: { backgroundColor: colors.card, height: BAR_HEIGHT + bottom },
      }}
    >
      <Tabs.Screen name="index" options={tab(t('home.tab'), House)} />
      <Tabs.Screen name="history" options={tab(t('history.title'), History)} />
      <Tabs.Screen name="settings" options={tab(t('settings.title'), Settings)} />
    </Tabs>
  );
}
