import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from './card.tsx';
import { IconTile, type Hue } from './icon-tile.tsx';
import type { Glyph } from './icon.tsx';
import { ActionRow } from './row.tsx';
import { Section } from './section.tsx';
import { Text } from './text.tsx';
import { space } from './theme.ts';

interface EmptyStateProps {
  icon: Glyph;
  hue: Hue;
  title: string;
  detail: string;
}

export function EmptyState({ icon, hue, title, detail }: EmptyStateProps) {
  return (
    <View style={styles.empty}>
      <IconTile icon={icon} hue={hue} size={56} />
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      <Text color="muted" centered>
        {detail}
      </Text>
    </View>
  );
}

/** Prompts to tap, for a tool that has nothing to show yet. */
export function Examples({
  examples,
  onPick,
}: {
  examples: string[];
  onPick: (example: string) => unknown;
}) {
  const { t } = useTranslation();
  return (
    <Section title={t('common.examples')}>
      <RowGroup>
        {examples.map((example) => (
          <ActionRow key={example} title={example} onPress={() => onPick(example)} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.sm, padding: space.lg },
});
