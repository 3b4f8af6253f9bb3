import type { Tool } from '@multitool/contract';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { HistoryFilter } from '../../storage/history.ts';
import { Chip } from '../../ui/chip.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { TextInput } from '../../ui/text-input.tsx';
import { radius, space, TOUCH_TARGET, useTheme } from '../../ui/theme.ts';

const LONGEST_QUERY = 200;

interface FiltersProps {
  tools: Tool[];
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function Filters({ tools, filter, onChange }: FiltersProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View>
      <View style={[styles.search, { backgroundColor: colors.card, borderColor: colors.line }]}>
        <Icon glyph={Search} color="muted" size={18} />
        <TextInput
          role="searchbox"
          label={t('history.search')}
          value={filter.query}
          onChangeText={(query) => onChange({ ...filter, query })}
          maxLength={LONGEST_QUERY}
          returnKeyType="search"
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.input}
        />
        {filter.query !== '' && (
          <IconButton
            icon={X}
            label={t('common.clear')}
            onPress={() => onChange({ ...filter, query: '' })}
          />
        )}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tools}
      >
        {[null, ...tools].map((tool) => (
          <Chip
            key={tool}
            role="radio"
            aria-checked={tool === filter.tool}
            highlighted={tool === filter.tool}
            label={tool ? t(`tools.${tool}`) : t('history.all')}
            onPress={() => onChange({ ...filter, tool })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    paddingStart: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET },
  tools: { gap: space.sm, paddingHorizontal: space.lg },
});
