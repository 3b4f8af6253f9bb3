import { useColorScheme, type TextStyle } from 'react-native';
import { dark, light } from './colors.ts';

export type { ColorName, Colors } from './colors.ts';

export const THEMES = {
  light: { dark: false, colors: light },
  dark: { dark: true, colors: dark },
};
export type Theme = typeof THEMES.light;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { small: 12, card: 16, pill: 999 };
export const TOUCH_TARGET = 44;

export const typography = {
  display: { fontSize: 28, lineHeight: 38, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 26, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 19 },
  label: { fontSize: 13, lineHeight: 19, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}
