import type { Tool } from '@multitool/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { toolRoute } from '../../results/routes.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { radius, space, useTheme } from '../../ui/theme.ts';
import { TOOL_LOOK } from '../../ui/tool-look.ts';
import { Touchable } from '../../ui/touchable.tsx';

// What the longest word in a tool's name needs, at normal text size.
const NARROWEST_TILE = 84;

export function ToolGroup({ title, tools }: { title: string; tools: Tool[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const tilesThatFit = (width - 2 * space.lg) / (NARROWEST_TILE * fontScale);
  const columns =
    tilesThatFit >= tools.length ? tools.length : Math.min(2, Math.floor(tilesThatFit));
  const roomBesideIcon = tilesThatFit / columns >= 1.7;

  return (
    <Section title={title}>
      <View style={styles.grid}>
        {tools.map((tool) => (
          <Touchable
            key={tool}
            onPress={() => router.push(toolRoute(tool))}
            style={[
              styles.tile,
              roomBesideIcon && styles.wide,
              { backgroundColor: colors.card, flexBasis: `${100 / (columns + 1)}%` },
            ]}
          >
            <IconTile {...TOOL_LOOK[tool]} size={40} />
            <Text variant="label" centered={!roomBesideIcon} style={styles.name}>
              {t(`tools.${tool}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  wide: { flexDirection: 'row', paddingStart: space.md, paddingEnd: space.xs },
  name: { flexShrink: 1 },
});
