import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Text } from './text.tsx';
import { radius, space, useTheme } from './theme.ts';

const TONES = {
  info: { fill: 'accentSoft', ink: 'accent', glyph: Info },
  warning: { fill: 'speakSoft', ink: 'speak', glyph: CircleAlert },
  error: { fill: 'dangerSoft', ink: 'danger', glyph: CircleAlert },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  title: string;
  detail?: string;
  icon?: Glyph;
  /** Small buttons that say what to do next. */
  children?: ReactNode;
}

export function Notice({ tone, title, detail, icon, children }: NoticeProps) {
  const { colors } = useTheme();
  const { fill, ink, glyph } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon glyph={icon ?? glyph} color={ink} />
      <View style={styles.body}>
        <View accessible role="alert" aria-live="polite">
          <Text variant="strong">{title}</Text>
          {detail !== undefined && <Text variant="caption">{detail}</Text>}
        </View>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.card },
  body: { flex: 1, gap: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
